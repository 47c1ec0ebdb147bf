import { useNavigation } from '@react-navigation/native';
import { askFirst, showMenu, type MenuItem } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import type { WithId } from '@/lib/refs';
import {
  isEditable,
  REPORT_REASONS,
  type ReportReason,
  type Review,
} from '@/lib/reviews/review';
import { formatDay, MINUTE } from '@/lib/time';
import { toastDone, toastUndo } from '@/utils/toasts';
import { useBlocks } from './useBlocks';

const REASONS: Record<ReportReason, Pick<MenuItem, 'label' | 'icon'>> = {
  offensive: { label: 'Offensive or abusive', icon: 'report' },
  spam: { label: 'Spam, or not a real visit', icon: 'campaign' },
  private: { label: 'Shows someone’s private details', icon: 'privacy-tip' },
};

/** Edit and delete for a review's author; report and block for everyone else. */
export function useReviewMenu(review: WithId<Review>) {
  const { id: reviewId, authorId, authorName } = review;
  const navigation = useNavigation();
  const { uid } = useSession();
  const now = useNow(MINUTE);
  const { setBlocked } = useBlocks();
  const deleting = useCommand('deleteReview');
  const reporting = useCommand('reportReview');

  async function remove() {
    const sure = await askFirst({
      title: 'Delete your review?',
      message: 'Its stars, words and photos go for good.',
      yes: 'Delete',
      destructive: true,
    });
    if (sure && (await deleting.run({ reviewId })).ok)
      toastDone('Your review is deleted.');
  }

  const report = () =>
    showMenu(
      'What is wrong with it?',
      REPORT_REASONS.map((reason) => ({
        ...REASONS[reason],
        async onPress() {
          if ((await reporting.run({ reviewId, reason })).ok)
            toastDone('Thank you. We will look at this review.');
        },
      })),
    );

  function block() {
    setBlocked(authorId, true);
    toastUndo(`${authorName} is blocked.`, () => setBlocked(authorId, false));
  }

  return () =>
    authorId === uid
      ? showMenu('Your review', [
          isEditable(review, now) && {
            label: 'Edit',
            icon: 'edit',
            hint: `Until ${formatDay(review.editableUntil)}`,
            onPress: () => navigation.navigate('EditReview', { reviewId }),
          },
          {
            label: 'Delete',
            icon: 'delete',
            destructive: true,
            onPress: remove,
          },
        ])
      : showMenu(`Review by ${authorName}`, [
          { label: 'Report', icon: 'flag', onPress: report },
          {
            label: 'Block',
            icon: 'block',
            hint: 'Hides all their reviews from you',
            onPress: block,
          },
        ]);
}
