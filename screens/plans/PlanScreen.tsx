import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { planDoc } from '@/lib/plans/refs';
import { formatWhen } from '@/lib/time';
import { OutingPanel } from '../outings/OutingPanel';
import type { ScreenProps } from '../routes';
import { PlanFrame } from './PlanFrame';
import { HowDecided, PlaceAndTime } from './Result';
import { usePlanAgain } from './usePlanAgain';
import type { PlanView } from './useVotes';
import { VotingScreen } from './VotingScreen';

function SettledScreen(view: PlanView) {
  const { group, plan } = view;
  const { decision } = plan;
  const planAgain = usePlanAgain(plan);
  return (
    <PlanFrame view={view}>
      {decision && plan.state !== 'cancelled' ? (
        <>
          <Card tone={plan.open ? 'mint' : undefined} testID="result">
            <PlaceAndTime
              overline={plan.open ? 'We are going to' : 'We went to'}
              {...decision}
            />
            <HowDecided plan={plan} decision={decision} peek={2} />
          </Card>
          <OutingPanel group={group} plan={plan} decision={decision} />
          {!plan.open && <Button kind="tinted" {...planAgain} />}
        </>
      ) : (
        <StatePanel
          icon="event-busy"
          title="This plan was cancelled"
          message={
            decision
              ? `${decision.restaurant.name} on ${formatWhen(decision.startsAt)} is off.`
              : 'It ended before anything was decided.'
          }
        >
          <Button {...planAgain} />
        </StatePanel>
      )}
    </PlanFrame>
  );
}

export function PlanScreen({ route: { params: key } }: ScreenProps<'Plan'>) {
  const now = useNow();
  const loaded = allOf({
    group: useLive(groupDoc(key.groupId)),
    plan: useLive(planDoc(key)),
  });
  if (loaded.status !== 'ready')
    return (
      <Screen title="Plan">
        <Unloaded state={loaded} what="this plan" />
      </Screen>
    );
  const Stage =
    loaded.data.plan.state === 'voting' ? VotingScreen : SettledScreen;
  return <Stage key={key.planId} {...loaded.data} now={now} />;
}
