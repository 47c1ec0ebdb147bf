import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PlanDate, PlanRestaurant } from '@/lib/plans/plan';
import { formatClock, formatDayAndClock, formatManila } from '@/lib/time';
import { colors, opacity, radius, space, tones } from '@/theme';
import { PlaceFacts } from '../place/PlaceFacts';
import { AboutPlace } from './AboutPlace';
import { NewMark, type Ticked } from './OptionControl';

type HeadingProps = {
  ticked: Ticked;
  isNew: boolean;
  disabled: boolean;
  onToggle(id: string): void;
};

// Five columns leave no room for more.
const NARROW = { centered: true, maxFontSizeMultiplier: 1.3 };

export const DateHeading = memo(function DateHeading({
  date: { id, startsAt },
  passed,
  ticked,
  isNew,
  disabled,
  onToggle,
}: HeadingProps & { date: PlanDate; passed: boolean }) {
  const label = [
    `Any place on ${formatDayAndClock(startsAt)}`,
    passed && 'passed',
    isNew && 'new',
  ];
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={label.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onToggle(id)}
      style={[
        styles.date,
        ticked === true && styles.ticked,
        passed && styles.passed,
      ]}
    >
      <Text
        variant="overline"
        color={ticked === true ? 'orange' : 'muted'}
        {...NARROW}
      >
        {formatManila(startsAt, 'EEE')}
      </Text>
      <Text variant="label" {...NARROW}>
        {formatManila(startsAt, 'd MMM')}
      </Text>
      <Text variant="caption" color="muted" {...NARROW}>
        {passed ? 'Passed' : formatClock(startsAt).replace(':00', '')}
      </Text>
      {isNew && (
        <View style={styles.onRim}>
          <NewMark />
        </View>
      )}
    </Touchable>
  );
});

export const RestaurantHeading = memo(function RestaurantHeading({
  restaurant,
  ticked,
  isNew,
  disabled,
  onToggle,
}: HeadingProps & { restaurant: PlanRestaurant }) {
  return (
    <Row gap="md" style={styles.place}>
      <AboutPlace place={restaurant} size={44} />
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={`Any date at ${restaurant.name}${isNew ? ', new' : ''}`}
        disabled={disabled}
        onPress={() => onToggle(restaurant.id)}
        style={styles.restaurant}
      >
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {restaurant.name}
          </Text>
          <PlaceFacts place={restaurant} />
        </Column>
        {isNew && <NewMark />}
        {!disabled && (
          <Text
            variant="caption"
            color={ticked === true ? 'orange' : 'sky'}
            {...NARROW}
          >
            {ticked === true ? 'Clear' : 'Any date'}
          </Text>
        )}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  date: {
    flex: 1,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  ticked: { borderColor: colors.orange, backgroundColor: tones.orange.fill },
  passed: { opacity: opacity.disabled },
  restaurant: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.xs,
  },
  place: { padding: space.sm },
  onRim: { position: 'absolute', bottom: '100%', marginBottom: -7 },
});
