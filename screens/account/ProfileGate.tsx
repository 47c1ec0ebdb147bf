import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Column } from '@/components/Layout';
import { Splash } from '@/components/Splash';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { DELETE_ACCOUNT_PATH } from '@/lib/account/legal/deletion';
import { leaveDeletedAccount, signOut } from '@/services/signOut';
import { NameStep } from './NameStep';
import { NoAccountToDelete } from './NoAccountToDelete';

const cameToDelete = () =>
  Platform.OS === 'web' && location.pathname === `/${DELETE_ACCOUNT_PATH}`;

/** Shows its children only to an account that has a profile. */
export function ProfileGate({ children }: { children: ReactNode }) {
  const account = useSession();
  const { profile, pending } = useProfile();
  const exists = !!profile.data?.createdAt;
  const [stored, setStored] = useState(false);
  // Joining a group reads the name on the server, so a queued profile is not enough.
  if (exists && !pending?.createdAt && !stored) setStored(true);

  // Only deleting the account removes a profile. Leaving erases the queue, so it takes the server's word.
  const deleted = stored && profile.fresh && profile.data === null;
  useEffect(() => {
    if (deleted) void leaveDeletedAccount(account);
  }, [deleted, account]);

  if (stored && exists) return children;
  // A profile that has just gone, perhaps under a queued change, is not a new account.
  if (profile.status === 'loading' || (stored && profile.status === 'ready'))
    return <Splash />;
  const FirstStep = cameToDelete() ? NoAccountToDelete : NameStep;
  return (
    <CenteredScreen>
      {profile.status === 'ready' ? (
        <FirstStep />
      ) : (
        <Unloaded state={profile} what="your profile" />
      )}
      <Column centered gap="none">
        <Text variant="secondary" color="muted" centered>
          Signed in as {account.email}
        </Text>
        <Button kind="link" label="Sign out" onPress={() => signOut(account)} />
      </Column>
    </CenteredScreen>
  );
}
