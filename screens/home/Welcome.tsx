import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { Emblem } from './Emblem';

const STEPS = [
  {
    icon: 'link',
    title: 'Invite with one link',
    hint: 'Drop it in your group chat.',
  },
  {
    icon: 'how-to-vote',
    title: 'Vote on where and when',
    hint: 'Everyone taps what works.',
  },
  {
    icon: 'receipt-long',
    title: 'Split from the receipt',
    hint: 'Each pays for what they had.',
  },
] as const;

/** Home for someone in no group. */
export function Welcome() {
  const { navigate } = useNavigation();
  return (
    <>
      <Column centered gap="sm" style={styles.hero}>
        <Logo />
        <Text role="heading" aria-level={2} variant="title" centered>
          Who do you eat with?
        </Text>
        <Text color="muted" centered>
          Start a group for your friends, family or lunch crew, or join theirs.
        </Text>
      </Column>
      <List>
        {STEPS.map(({ icon, ...words }) => (
          <ListRow key={icon} leading={<Emblem icon={icon} />} {...words} />
        ))}
      </List>
      <Button label="Create group" onPress={() => navigate('CreateGroup')} />
      <Button
        kind="quiet"
        label="Join with code"
        onPress={() => navigate('Join', {})}
      />
    </>
  );
}

const styles = StyleSheet.create({ hero: { padding: space.md } });
