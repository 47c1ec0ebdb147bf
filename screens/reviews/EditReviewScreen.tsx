import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useFormDraft } from '@/hooks/useDraftForm';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { LIMITS } from '@/lib/limits';
import { allOf } from '@/lib/loadable';
import { restaurantDoc } from '@/lib/places/refs';
import { reviewDoc } from '@/lib/reviews/refs';
import { isEditable, type Opinion } from '@/lib/reviews/review';
import { toastDone } from '@/utils/toasts';
import type { ScreenProps } from '../routes';
import { ReviewForm } from './ReviewForm';

export function EditReviewScreen({
  route,
  navigation,
}: ScreenProps<'EditReview'>) {
  const { reviewId } = route.params;
  const { uid } = useSession();
  const now = useNow();
  const loaded = allOf({ review: useLive(reviewDoc(reviewId)) });
  const restaurantId = loaded.data?.review.restaurantId;
  const place = useLive(restaurantId ? restaurantDoc(restaurantId) : null);
  const [draft, setDraft] = useFormDraft(`review:${reviewId}`);
  const edit = useCommand('editReview', { inline: true });

  if (loaded.status !== 'ready' || draft === undefined)
    return (
      <Screen title="Edit review">
        {loaded.status === 'ready' ? (
          <Skeleton />
        ) : (
          <Unloaded state={loaded} what="this review" />
        )}
      </Screen>
    );

  const { review } = loaded.data;
  if (review.authorId !== uid || !isEditable(review, now))
    return (
      <Screen title="Edit review">
        <StatePanel
          icon="edit-off"
          title="This review cannot be edited"
          message={`Only its author can edit a review, for ${LIMITS.reviewEditDays} days after posting it.`}
        />
      </Screen>
    );

  async function submit(opinion: Partial<Opinion>) {
    const { revision } = review;
    if (!(await edit.run({ reviewId, revision, opinion })).ok) return;
    setDraft(null);
    toastDone('Your review is updated.');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ReviewForm
      placeName={place.data?.name}
      posted={review}
      subjectId={reviewId}
      draft={draft}
      onDraft={setDraft}
      onSubmit={(_whole, changes) => submit(changes)}
      sending={edit}
    />
  );
}
