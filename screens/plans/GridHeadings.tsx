import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PlanDate, PlanRestaurant } from '@/lib/plans/plan';
import { formatClock, formatDayAndClock, formatManila } from '@/lib/time';
import { lookUpPlace } from '@/services/maps';
import { colors, opacity, radius, space, tones } from '@/theme';
import { toastError } from '@/utils/toasts';
import { Tick, type Ticked } from './Tick';

type Line = {
  ticked: Ticked;
  isNew: boolean;
  disabled: boolean;
  onToggle(id: string): void;
};

// Five columns leave no room for more.
const NARROW = { centered: true, maxFontSizeMultiplier: 1.3 };

function NewMark() {
  return (
    <View style={styles.newMark}>
      <Text variant="caption" color="onAccent" {...NARROW}>
        New
      </Text>
    </View>
  );
}

export const DateHeading = memo(function DateHeading({
  date: { id, startsAt },
  passed,
  ticked,
  isNew,
  disabled,
  onToggle,
}: Line & { date: PlanDate; passed: boolean }) {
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
  restaurant: { id, name, listing },
  ticked,
  isNew,
  disabled,
  onToggle,
}: Line & { restaurant: PlanRestaurant }) {
  const { navigate } = useNavigation();
  return (
    <Row gap="none">
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={`Any date at ${name}${isNew ? ', new' : ''}`}
        disabled={disabled}
        onPress={() => onToggle(id)}
        style={styles.restaurant}
      >
        {!disabled && <Tick ticked={ticked} size={22} />}
        <Column gap="none" grow>
          <Text variant="strong">{name}</Text>
          {listing && (
            <Text variant="caption" color="muted">
              {listing.area}
            </Text>
          )}
        </Column>
        {isNew && <NewMark />}
      </Touchable>
      <IconButton
        icon={listing ? 'info-outline' : 'search'}
        label={listing ? `About ${name}` : `Look up ${name} on a map`}
        color={colors.muted}
        onPress={() =>
          listing
            ? navigate('Restaurant', { restaurantId: listing.restaurantId })
            : lookUpPlace(name).catch(toastError)
        }
      />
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
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
  newMark: {
    paddingHorizontal: 6,
    borderRadius: radius.badge,
    backgroundColor: colors.sky,
  },
  onRim: { position: 'absolute', top: -9 },
});
