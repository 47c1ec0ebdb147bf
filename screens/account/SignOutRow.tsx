import { askFirst } from '@/components/Dialogs';
import { ActionRow } from './ActionRow';
import { useSignOut } from './useSignOut';

export function SignOutRow() {
  const { warning, run, busy } = useSignOut();

  async function signOut() {
    const sure =
      !warning ||
      (await askFirst({
        title: 'Sign out now?',
        message: warning,
        yes: 'Sign out anyway',
        no: 'Stay',
        destructive: true,
      }));
    if (sure) await run();
  }

  return (
    <ActionRow icon="logout" title="Sign out" busy={busy} onPress={signOut} />
  );
}
