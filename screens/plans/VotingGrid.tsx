import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Unloaded } from '@/components/Unloaded';
import { useSession } from '@/hooks/useSession';
import { answerOf, newProposalIds, tickOf } from '@/lib/plans/ballot';
import {
  datesInOrder,
  isAhead,
  lineOf,
  mostVotes,
  takesBallots,
} from '@/lib/plans/voting';
import { colors, space } from '@/theme';
import { DateHeading, RestaurantHeading } from './GridHeadings';
import { OptionCell, shadeOf } from './OptionCell';
import { useBallot } from './useBallot';
import { useVotes, type PlanView } from './useVotes';

const DATE_ROW = [1];
const NoneChip = memo(Chip);

type Props = {
  view: PlanView;
  above: ReactNode;
  below: ReactNode;
  onInspect(optionId: string): void;
};

/** A card of dates for each restaurant, under one row of date headings that stays in view. */
export function VotingGrid({ view, above, below, onInspect }: Props) {
  const { plan, now } = view;
  const { uid } = useSession();
  const { ballots, options, leader } = useVotes(view);
  const ballot = ballots.data?.find(({ id }) => id === uid);
  const { pending, toggle, toggleNone, markSeen } = useBallot(view, ballot);
  if (ballots.status !== 'ready')
    return <Unloaded state={ballots} what="the votes" />;

  const votable = takesBallots(plan, now)
    ? options.filter((option) => isAhead(option, now))
    : [];
  const newIds = votable.length > 0 ? newProposalIds(plan, ballot, now) : [];
  const most = mostVotes(options);
  const line = (id: string) => ({
    ticked: tickOf(lineOf(votable, id), ballot),
    isNew: newIds.includes(id),
    disabled: lineOf(votable, id).length === 0,
    onToggle: toggle,
  });

  // Whatever comes and goes with a tap lies below the cells, so they never move under a thumb.
  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={DATE_ROW}
      contentContainerStyle={styles.page}
    >
      <View>{above}</View>
      <View>
        <View style={[styles.cells, styles.dates]}>
          {datesInOrder(plan.dates).map((date) => (
            <DateHeading
              key={date.id}
              date={date}
              passed={date.startsAt <= now}
              {...line(date.id)}
            />
          ))}
        </View>
      </View>
      <View style={styles.rows}>
        {plan.restaurants.map((restaurant) => (
          <Card key={restaurant.id} flush>
            <RestaurantHeading
              restaurant={restaurant}
              {...line(restaurant.id)}
            />
            <View style={styles.cells}>
              {lineOf(options, restaurant.id).map((option) => (
                <OptionCell
                  key={option.id}
                  id={option.id}
                  name={restaurant.name}
                  startsAt={option.date.startsAt}
                  votes={option.votes}
                  shade={shadeOf(option.votes, most)}
                  ticked={tickOf([option], ballot) === true}
                  leading={option === leader}
                  pending={pending?.votes?.[option.id] !== undefined}
                  isNew={
                    newIds.includes(restaurant.id) ||
                    newIds.includes(option.date.id)
                  }
                  passed={!isAhead(option, now)}
                  disabled={!votable.includes(option)}
                  onToggle={toggle}
                  onInspect={onInspect}
                />
              ))}
            </View>
          </Card>
        ))}
        {votable.length > 0 && (
          <NoneChip
            icon="block"
            label="None of these work"
            selected={answerOf(options, ballot) === 'none'}
            onPress={toggleNone}
          />
        )}
        {pending && (
          <Banner
            tone="amber"
            icon="schedule"
            message="Pending. Your answer is saved on this phone, and goes out as soon as it can."
          />
        )}
        {newIds.length > 0 && (
          <Banner
            icon="auto-awesome"
            message="What is marked New came after you answered."
            action={<Button kind="link" label="Got it" onPress={markSeen} />}
          />
        )}
        {below}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: space.xxl },
  rows: { gap: space.sm },
  cells: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  // One more than the cells, which sit inside a card's rim.
  dates: {
    paddingHorizontal: space.sm + 1,
    paddingTop: 10,
    backgroundColor: colors.page,
  },
});
