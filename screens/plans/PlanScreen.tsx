import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { planDoc } from '@/lib/plans/refs';
import type { ScreenProps } from '../routes';
import { CancelledScreen, OutingScreen } from './result/OutingScreen';
import { ShareSheet } from './TellTheChat';
import { VotingScreen } from './vote/VotingScreen';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>) {
  const { groupId, planId } = route.params;
  // A link's parameters are text, so only New plan can pass this.
  const created = route.params.created === true;
  const now = useNow();
  const loaded = allOf({
    group: useLive(groupDoc(groupId)),
    plan: useLive(planDoc({ groupId, planId })),
  });
  if (loaded.status !== 'ready')
    return (
      <Screen title="Plan">
        <Unloaded state={loaded} what="this plan" />
      </Screen>
    );
  const view = { ...loaded.data, now };
  const { state, decision } = view.plan;
  if (state === 'cancelled') return <CancelledScreen {...view} />;
  return (
    <>
      {decision ? (
        <OutingScreen
          key={planId}
          view={view}
          decision={decision}
          created={created}
        />
      ) : (
        <VotingScreen key={planId} {...view} />
      )}
      {created && (
        <ShareSheet
          view={view}
          onClose={() => navigation.replaceParams({ groupId, planId })}
        />
      )}
    </>
  );
}
