import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatVotes } from '@/lib/plans/result';
import { formatDayAndClock, type Instant } from '@/lib/time';
import { colors, faded, opacity, radius } from '@/theme';
import { Tick } from './Tick';

const SHADES = [
  colors.sunken,
  ...[0.1, 0.18, 0.28, 0.4].map((strength) => faded(colors.mint, strength)),
];

/** In steps, so that one vote seldom repaints more than its own cell. */
export const shadeOf = (votes: number, most: number) =>
  SHADES[votes && Math.ceil((votes / most) * (SHADES.length - 1))];

const ACTIONS = [{ name: 'longpress', label: 'See who voted' }];

type Props = {
  id: string;
  name: string;
  startsAt: Instant;
  votes: number;
  shade?: string;
  ticked: boolean;
  leading: boolean;
  pending: boolean;
  isNew: boolean;
  passed: boolean;
  disabled: boolean;
  onToggle(id: string): void;
  onInspect(id: string): void;
};

export const OptionCell = memo(function OptionCell(cell: Props) {
  const { id, votes, ticked, leading, pending, disabled } = cell;
  const label = [
    cell.name,
    formatDayAndClock(cell.startsAt),
    formatVotes(votes),
    leading && 'leading',
    cell.isNew && 'new',
    pending && 'pending',
  ];
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => cell.onInspect(id)}
      disabled={disabled}
      onPress={() => cell.onToggle(id)}
      onLongPress={() => cell.onInspect(id)}
      testID={`option-${id}`}
      style={[
        styles.cell,
        { backgroundColor: cell.shade },
        ticked && styles.ticked,
        pending && styles.pending,
        cell.passed && styles.passed,
      ]}
    >
      {pending ? (
        <Icon name="schedule" size={16} color={colors.amber} />
      ) : (
        (ticked || !disabled) && <Tick ticked={ticked} size={16} />
      )}
      <Text
        variant={votes > 0 && votes < 100 ? 'heading' : 'pill'}
        color={votes > 0 ? 'text' : 'muted'}
        figures
        selectable={false}
        maxFontSizeMultiplier={1.3}
      >
        {votes}
      </Text>
      {leading && (
        <View style={styles.star}>
          <Icon name="star" size={12} color={colors.onAccent} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 46,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.wash,
  },
  ticked: { borderColor: colors.orange },
  pending: { borderStyle: 'dashed' },
  passed: { opacity: opacity.disabled },
  star: {
    position: 'absolute',
    top: -9,
    right: -4,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.star,
  },
});
