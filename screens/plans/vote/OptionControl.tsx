/** What an option has in common as a row of a poll and as a cell of the grid. */
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Person } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PlanRestaurant } from '@/lib/plans/plan';
import { formatVotes } from '@/lib/plans/result';
import { formatDayAndClock, type Instant } from '@/lib/time';
import { colors, radius, tones } from '@/theme';

export type OptionState = {
  id: string;
  restaurant: PlanRestaurant;
  startsAt: Instant;
  votes: number;
  /** The first few who voted for it. */
  faces: Person[];
  ticked: boolean;
  leading: boolean;
  pending: boolean;
  isNew: boolean;
  passed: boolean;
  /** By the place's listed hours. */
  closed: boolean;
  disabled: boolean;
  onToggle(id: string): void;
  onInspect(id: string): void;
};

const ACTIONS = [{ name: 'longpress', label: 'See who voted' }];

type Props = {
  option: OptionState;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function OptionControl({ option, ...rest }: Props) {
  const { id, startsAt, onToggle, onInspect } = option;
  const when = useMemo(() => formatDayAndClock(startsAt), [startsAt]);
  const label = [
    option.restaurant.name,
    when,
    formatVotes(option.votes),
    option.closed && 'listed as closed',
    option.leading && 'leading',
    option.isNew && 'new',
    option.pending && 'pending',
  ];
  return (
    <Touchable
      role="checkbox"
      aria-checked={option.ticked}
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onInspect(id)}
      disabled={option.disabled}
      onPress={() => onToggle(id)}
      onLongPress={() => onInspect(id)}
      testID={`option-${id}`}
      {...rest}
    />
  );
}

export type Ticked = boolean | 'mixed';

const TICKS = {
  false: { name: 'radio-button-unchecked', color: colors.muted },
  mixed: { name: 'remove-circle-outline', color: tones.orange.label },
  true: { name: 'check-circle', color: colors.orange },
  pending: { name: 'schedule', color: colors.amber },
} as const;

export const Tick = memo(function Tick(props: {
  ticked: Ticked | 'pending';
  size: number;
}) {
  return <Icon {...TICKS[`${props.ticked}`]} size={props.size} />;
});

export function NewMark() {
  return (
    <Text
      variant="caption"
      color="onAccent"
      maxFontSizeMultiplier={1.3}
      style={styles.newMark}
    >
      New
    </Text>
  );
}

const styles = StyleSheet.create({
  newMark: {
    flexShrink: 0,
    paddingHorizontal: 6,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.sky,
  },
});
