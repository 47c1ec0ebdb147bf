import { askFirst } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import { toastDone } from '@/utils/toasts';
import { ActionRow } from './ActionRow';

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
