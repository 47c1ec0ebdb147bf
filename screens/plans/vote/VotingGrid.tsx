import isEqual from 'fast-deep-equal';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { datesInOrder, lineOf, mostVotes } from '@/lib/plans/voting';
import { colors, space } from '@/theme';
import type { PlanView } from '../planView';
import { DateHeading, RestaurantHeading } from './GridHeadings';
import { OptionCell, shadeOf } from './OptionCell';
import type { OpenBallot } from './useBallot';

type Props = { view: PlanView; ballot: OpenBallot };

export function GridDates({ view: { plan, now }, ballot }: Props) {
  return (
    <View style={[styles.cells, styles.dates]}>
      {datesInOrder(plan.dates).map((date) => (
        <DateHeading
          key={date.id}
          date={date}
          passed={date.startsAt <= now}
          {...ballot.stateOfLine(date.id)}
        />
      ))}
    </View>
  );
}

type RowProps = {
  heading: ComponentProps<typeof RestaurantHeading>;
  cells: ComponentProps<typeof OptionCell>[];
};

const GridRow = memo(function GridRow({ heading, cells }: RowProps) {
  return (
    <Card flush>
      <RestaurantHeading {...heading} />
      <View style={styles.cells}>
        {cells.map((cell) => (
          <OptionCell key={cell.id} {...cell} />
        ))}
      </View>
    </Card>
  );
}, isEqual);

/** A card of dates for each place. */
export function GridRows({ view: { plan }, ballot }: Props) {
  const most = mostVotes(ballot.options);
  return plan.restaurants.map((restaurant) => (
    <GridRow
      key={restaurant.id}
      heading={{ restaurant, ...ballot.stateOfLine(restaurant.id) }}
      cells={lineOf(ballot.options, restaurant.id).map((option) => ({
        ...ballot.stateOf(option),
        shade: shadeOf(option.votes, most),
      }))}
    />
  ));
}

const styles = StyleSheet.create({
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
