import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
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
import { formatWhen, type Instant } from '@/lib/time';
import { colors, radius, space } from '@/theme';
import { RsvpControl } from '../outings/RsvpControl';
import { PlaceThumb } from './place/PlaceFacts';
import { stageOf, usePlanAgain } from './planView';

const PICTURE = 48;

type Props = { plan: WithId<Plan>; groupName?: string };

/** What a vote wants of me. */
function MyVoteStatus({ plan, now }: Pick<Props, 'plan'> & { now: Instant }) {
  const { uid } = useSession();
  // Everyone's, so that the grid opens offline for a plan seen only as a card.
  const ballots = useLive(ballotsOf(keyOfPlan(plan)));
  const ballot = ballots.data?.find(({ id }) => id === uid);
  const options = pairingsOf(plan);
  if (options.length === 0)
    return (
      <Pill
        tone="orange"
        icon="add"
        label={plan.restaurants.length > 0 ? 'Needs a date' : 'Needs a place'}
      />
    );
  if (plan.awaitingPick && plan.organizerId === uid)
    return <Pill tone="orange" icon="touch-app" label="Your pick is needed" />;
  if (!takesBallots(plan, now) || ballots.status !== 'ready') return null;
  if (answerOf(options, ballot) === 'waiting')
    return <Pill tone="orange" icon="how-to-vote" label="Vote now" />;
  if (newProposalIds(plan, ballot, now).length > 0)
    return <Pill tone="sky" icon="auto-awesome" label="New options" />;
  return <Pill icon="check" iconTone="mint" label="You answered" />;
}

/** A plan as one row of a list: what it is, and where it stands. */
export function PlanRow({ plan, groupName }: Props) {
  const { navigate } = useNavigation();
  const now = useNow();
  const { decision, restaurants } = plan;
  const facts = decision
    ? [decision.restaurant.name, groupName]
    : [restaurants.map(({ name }) => name).join(' or '), groupName];
  return (
    <Touchable
      onPress={() => navigate('Plan', keyOfPlan(plan))}
      style={styles.row}
    >
      {decision ? (
        <PlaceThumb place={decision.restaurant} size={PICTURE} />
      ) : (
        <View style={styles.ballotBox}>
          <Icon name="how-to-vote" size={26} />
        </View>
      )}
      <Column gap="xs" grow>
        <Column gap="none">
          <Text variant="strong" color={plan.open ? 'text' : 'muted'}>
            {plan.title}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Row wrap gap="xs">
          {plan.state === 'voting' && <MyVoteStatus plan={plan} now={now} />}
          {decision && <Pill label={formatWhen(decision.startsAt)} />}
          <Pill {...stageOf(plan, now)} />
        </Row>
      </Column>
    </Touchable>
  );
}

/** The row, with the RSVP or "Plan again" under it. */
export function PlanCard(props: Props) {
  const { plan } = props;
  const now = useNow();
  const planAgain = usePlanAgain(plan);
  return (
    <Card
      flush
      tone={plan.open ? stageOf(plan, now).tone : undefined}
      testID={`plan-${plan.id}`}
    >
      <PlanRow {...props} />
      {plan.open && plan.decision && (
        <View style={[styles.actions, styles.rsvp]}>
          <RsvpControl plan={plan} />
        </View>
      )}
      {!plan.open && plan.restaurants.length > 0 && (
        <Row style={styles.actions}>
          <Button small kind="tinted" {...planAgain} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
  },
  ballotBox: {
    width: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.input,
  },
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
  rsvp: { marginTop: -space.sm },
});
