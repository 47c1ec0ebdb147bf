import { useEffect, useEffectEvent } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { leaveDeletedAccount } from '@/services/signOut';

/** For someone who signed in only to delete an account, and has none. */
export function NoAccountToDelete() {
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
