import { ActivityIndicator } from 'react-native';
import { askFirst } from '@/components/Dialogs';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/List';
import { useCommand } from '@/hooks/useCommand';
import { colors } from '@/theme';
import { toastDone } from '@/utils/toasts';
import { useSignOut } from './useSignOut';

type Props = {
  icon: IconName;
  title: string;
  busy: boolean;
  onPress(): unknown;
};

/** A row that acts in place, so it has a spinner where others have a chevron. */
function ActionRow({ busy, onPress, ...words }: Props) {
  return (
    <ListRow
      {...words}
      trailing={busy && <ActivityIndicator aria-hidden color={colors.muted} />}
      onPress={() => busy || onPress()}
    />
  );
}

export function DeleteReviewsRow() {
  const { run, busy } = useCommand('deleteMyReviews');

  async function deleteReviews() {
    const sure = await askFirst({
      title: 'Delete all your reviews?',
      message:
        'Their photos go too, and your stars no longer count toward any restaurant’s rating. This cannot be undone.',
      yes: 'Delete reviews',
      destructive: true,
    });
    if (sure && (await run({})).ok) toastDone('Your reviews are deleted.');
  }

  return (
    <ActionRow
      icon="delete-sweep"
      title="Delete my reviews"
      busy={busy}
      onPress={deleteReviews}
    />
  );
}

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
