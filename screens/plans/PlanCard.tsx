import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { answerOf, newProposalIds } from '@/lib/plans/ballot';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { ballotsOf } from '@/lib/plans/refs';
import { pairingsOf, takesBallots } from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { formatWhen, type Instant } from '@/lib/time';
import { space } from '@/theme';
import { RsvpControl } from '../outings/RsvpControl';
import { HowDecided } from './Result';
import { stageOf } from './stage';
import { usePlanAgain } from './usePlanAgain';

type Props = { plan: WithId<Plan>; groupName?: string };

/** What a vote wants of me.  */
function MyPart({ plan, now }: Pick<Props, 'plan'> & { now: Instant }) {
  const { uid } = useSession();
  // Everyone's, so that the grid opens offline for a plan seen only as a card.
  const ballots = useLive(ballotsOf(keyOfPlan(plan)));
  const ballot = ballots.data?.find(({ id }) => id === uid);
  const options = pairingsOf(plan);
  if (plan.awaitingPick && plan.organizerId === uid)
    return <Pill tone="orange" icon="touch-app" label="Your pick is needed" />;
  if (!takesBallots(plan, now) || ballots.status !== 'ready') return null;
  if (options.length === 0)
    return (
      <Pill
        tone="orange"
        icon="add"
        label={
          plan.restaurants.length > 0 ? 'Needs a date' : 'Needs a restaurant'
        }
      />
    );
  if (answerOf(options, ballot) === 'waiting')
    return <Pill tone="orange" icon="how-to-vote" label="Vote now" />;
  if (newProposalIds(plan, ballot, now).length > 0)
    return <Pill tone="sky" icon="auto-awesome" label="New options" />;
  return <Pill icon="check" iconTone="mint" label="You answered" />;
}

export function PlanCard({ plan, groupName }: Props) {
  const { navigate } = useNavigation();
  const now = useNow();
  const planAgain = usePlanAgain(plan);
  const { decision, open } = plan;
  const stage = stageOf(plan, now);
  const optionCount = pairingsOf(plan).length;
  return (
    <Card flush tone={open ? stage.tone : undefined} testID={`plan-${plan.id}`}>
      <Touchable
        onPress={() => navigate('Plan', keyOfPlan(plan))}
        style={styles.summary}
      >
        <Row>
          <Column gap="none" grow>
            {!!groupName && (
              <Text variant="overline" color="muted" numberOfLines={1}>
                {groupName}
              </Text>
            )}
            <Text variant="heading" color={open ? 'text' : 'muted'}>
              {plan.title}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
        <Row wrap>
          {plan.state === 'voting' && <MyPart plan={plan} now={now} />}
          <Pill {...stage} />
          {decision ? (
            <>
              <Pill
                icon="restaurant"
                iconTone="orange"
                label={decision.restaurant.name}
              />
              <Pill
                icon="event"
                iconTone="sky"
                label={formatWhen(decision.startsAt)}
              />
            </>
          ) : (
            open &&
            optionCount > 0 && (
              <Pill
                icon="apps"
                iconTone="sky"
                label={countOf(optionCount, 'option')}
              />
            )
          )}
        </Row>
      </Touchable>
      {open && decision && (
        <Column gap="none" style={styles.actions}>
          <HowDecided plan={plan} decision={decision} />
          <RsvpControl plan={plan} />
        </Column>
      )}
      {!open && plan.restaurants.length > 0 && (
        <Row style={styles.actions}>
          <Button small kind="tinted" {...planAgain} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, padding: space.lg },
  actions: {
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});
