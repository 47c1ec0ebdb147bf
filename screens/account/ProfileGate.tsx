import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Column } from '@/components/Layout';
import { Logo, Splash } from '@/components/Logo';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { DELETE_ACCOUNT_PATH } from '@/lib/account/legal';
import { heldPass } from '@/services/pass';
import { serverNow } from '@/services/serverClock';
import { suggestedName } from '@/services/signIn';
import { leaveDeletedAccount, signOut } from '@/services/signOut';
import { ProfileFields, profileForm } from './ProfileFields';

function NameStep() {
  const { write, pending } = useProfile();
  const form = useCheckedForm(profileForm, {
    displayName: heldPass.get()?.name ?? suggestedName(),
    phone: '',
  });
  const submit = form.handleSubmit((details) => {
    if (!pending) write({ ...details, createdAt: serverNow() });
  });
  return (
    <>
      <Column centered gap="sm">
        <Logo size={48} />
        <Text role="heading" aria-level={1} variant="title" centered>
          What do friends call you?
        </Text>
      </Column>
      <Card>
        <ProfileFields form={form} onSubmit={submit} />
        <Button label="Continue" busy={!!pending} onPress={submit} />
      </Card>
    </>
  );
}

/** For someone who signed in only to delete an account, and has none. */
function NoAccountToDelete() {
  const account = useSession();
  const { run, problem } = useCommand('discardSignIn', { inline: true });

  async function discard() {
    if ((await run({ confirmed: true })).ok)
      await leaveDeletedAccount(
        account,
        `There is no such account: Salusalo holds nothing for ${account.email}. You may have used another address.`,
      );
  }
  const start = useEffectEvent(discard);
  useEffect(() => void start(), []);

  if (!problem) return <Skeleton />;
  return (
    <>
      <Banner tone="red" message={problem} />
      <Button label="Try again" onPress={discard} />
    </>
  );
}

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
