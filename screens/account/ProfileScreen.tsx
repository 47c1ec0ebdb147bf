import { useNavigation } from '@react-navigation/native';
import { FailedChanges } from '@/components/FailedChanges';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useProfile } from '@/hooks/useProfile';
import { CalendarSettingRow } from '../outings/CalendarSettingRow';
import { LegalLinks } from './LegalLinks';
import { LockSettingRow } from './LockSettingRow';
import { DeleteReviewsRow, SignOutRow } from './ProfileActions';
import { ProfileCard } from './ProfileCard';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { failures } = useProfile();
  return (
    <Screen tab title="Profile">
      <FailedChanges failures={failures} />
      <ProfileCard />
      <Section title="Money">
        <List>
          <ListRow
            icon="account-balance-wallet"
            title="Payment details"
            hint="How friends pay you back"
            onPress={() => navigation.navigate('PaymentDetails')}
          />
          <ListRow
            icon="receipt-long"
            title="My bills"
            onPress={() => navigation.navigate('MyBills')}
          />
        </List>
      </Section>
      <Section title="Settings">
        <List>
          <ListRow
            icon="notifications"
            title="Notifications"
            onPress={() => navigation.navigate('NoticeSettings')}
          />
          <LockSettingRow />
          <CalendarSettingRow />
        </List>
      </Section>
      <Section title="Reviews">
        <List>
          <ListRow
            icon="block"
            title="Blocked reviewers"
            onPress={() => navigation.navigate('BlockedAuthors')}
          />
          <DeleteReviewsRow />
        </List>
      </Section>
      <Section title="Account">
        <List>
          <SignOutRow />
          <ListRow
            icon="delete-forever"
            title="Delete account"
            color="red"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </List>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
