import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { Meter } from '@/components/Meter';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import type { Plan } from '@/lib/plans/plan';
import { voterIdsOf } from '@/lib/plans/voting';
import { formatClock, formatManila, formatWhen } from '@/lib/time';
import { colors, faded, opacity, space, tones } from '@/theme';
import { DateLeaf } from '../DateLeaf';
import { Faces, nameSome } from '../People';
import { ClosedNote, PlaceFacts } from '../place/PlaceFacts';
import type { PlanView } from '../planView';
import { AboutPlace } from './AboutPlace';
import {
  NewMark,
  OptionControl,
  Tick,
  type OptionState,
} from './OptionControl';
import type { OpenBallot } from './useBallot';

type RowProps = OptionState & { asksWhen: boolean; voters: number };

const PollRow = memo(function PollRow({
  asksWhen,
  voters,
  ...option
}: RowProps) {
  const { uid } = useSession();
  const { restaurant, startsAt, votes, faces, ticked, leading } = option;
  return (
    <View
      style={[
        styles.row,
        ticked && styles.ticked,
        option.passed && styles.passed,
      ]}
    >
      {!asksWhen && (
        <View style={styles.picture}>
          <AboutPlace place={restaurant} size={56} />
        </View>
      )}
      <OptionControl option={option} style={styles.control}>
        {asksWhen && <DateLeaf at={startsAt} />}
        <Column gap="xs" grow>
          <Row>
            <Column gap="none" grow>
              <Text variant="strong" numberOfLines={2}>
                {asksWhen
                  ? `${formatManila(startsAt, 'EEEE')}, ${formatClock(startsAt)}`
                  : restaurant.name}
              </Text>
              {!asksWhen && <PlaceFacts place={restaurant} />}
              {option.passed ? (
                <Text variant="caption">Passed</Text>
              ) : (
                <ClosedNote place={restaurant} at={startsAt} />
              )}
            </Column>
            {option.isNew && <NewMark />}
            {(ticked || !option.disabled) && (
              <Tick ticked={option.pending ? 'pending' : ticked} size={26} />
            )}
          </Row>
          <Meter
            value={votes}
            of={voters}
            color={tones.mint[leading ? 'solid' : 'edge']}
          />
          <Row gap="xs" style={styles.voters}>
            {votes > 0 && <Faces people={faces} size={20} />}
            <Text variant="caption" color="muted" grow numberOfLines={1}>
              {votes > 0 ? nameSome(faces, votes, uid) : 'No votes yet'}
            </Text>
            {leading && <Icon name="star" size={16} color={colors.star} />}
            <Text variant="label" color={leading ? 'mint' : 'muted'} figures>
              {votes}
            </Text>
          </Row>
        </Column>
      </OptionControl>
    </View>
  );
}, isEqual);

/** The one place, or the one date, that every option shares. */
const PollHeading = memo(function PollHeading({ plan }: { plan: Plan }) {
  const [place] = plan.restaurants;
  const [date, another] = plan.dates;
  if (!place || !date) return null;
  return another ? (
    <Row gap="md" style={styles.given}>
      <AboutPlace place={place} size={48} />
      <Column gap="none" grow>
        <Text role="heading" aria-level={2} variant="heading">
          {place.name}
        </Text>
        <PlaceFacts place={place} />
      </Column>
    </Row>
  ) : (
    <Row style={styles.given}>
      <Icon name="event" size={22} color={colors.orange} />
      <Text role="heading" aria-level={2} variant="heading" grow>
        {formatWhen(date.startsAt)}
      </Text>
    </Row>
  );
});

/** With one date or one place, the options are a plain list. */
export function Poll({ view, ballot }: { view: PlanView; ballot: OpenBallot }) {
  return (
    <>
      <PollHeading plan={view.plan} />
      <List>
        {ballot.options.map((option) => (
          <PollRow
            key={option.id}
            {...ballot.stateOf(option)}
            asksWhen={view.plan.dates.length > 1}
            voters={voterIdsOf(view.group).length}
          />
        ))}
      </List>
    </>
  );
}

const styles = StyleSheet.create({
  given: { padding: space.xs, paddingTop: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  ticked: { backgroundColor: faded(colors.orange, 0.07) },
  passed: { opacity: opacity.disabled },
  picture: { paddingLeft: space.md },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  voters: { minHeight: 20 },
});
