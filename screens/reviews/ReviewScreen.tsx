import { useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useFormDraft } from '@/hooks/useDraftForm';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { allOf } from '@/lib/loadable';
import { planDoc } from '@/lib/plans/refs';
import { mayReview } from '@/lib/reviews/attendance';
import { toastDone } from '@/utils/toasts';
import type { ScreenProps } from '../routes';
import { useMyReview } from './MyReview';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const key = route.params;
  const { uid } = useSession();
  const now = useNow();
  const loaded = allOf({ plan: useLive(planDoc(key)) });
  const [draft, setDraft] = useFormDraft(`review:${key.planId}`);
  const post = useCommand('postReview', { inline: true });
  const openPlan = () => navigation.popTo('Plan', key);

  const { review, hasReviewed } = useMyReview(
    key.planId,
    loaded.data?.plan.decision ?? null,
  );

  // By the review itself, which arrives even when the reply to Post is lost.
  const isPosted = hasReviewed && !!review.data;
  const finish = useEffectEvent(() => {
    setDraft(null);
    toastDone('Your review is posted.');
    if (navigation.isFocused()) openPlan();
  });
  useEffect(() => {
    if (isPosted) finish();
  }, [isPosted]);

  if (loaded.status !== 'ready' || draft === undefined)
    return (
      <Screen title="Review">
        {loaded.status === 'ready' ? (
          <Skeleton />
        ) : (
          <Unloaded state={loaded} what="this outing" />
        )}
      </Screen>
    );

  const { plan } = loaded.data;
  if (!mayReview(plan, uid, now))
    return (
      <Screen title="Review">
        <StatePanel
          icon="verified"
          title="For verified diners"
          message="Check in at the restaurant, or ask the organizer to verify you. Reviews open once the meal has started."
        >
          <Button kind="tinted" label="Open the plan" onPress={openPlan} />
        </StatePanel>
      </Screen>
    );

  return (
    <ReviewForm
      placeName={plan.decision?.restaurant.name}
      subjectId={key.planId}
      draft={draft}
      onDraft={setDraft}
      onSubmit={(opinion) => post.run({ ...key, opinion })}
      sending={post}
    />
  );
}
