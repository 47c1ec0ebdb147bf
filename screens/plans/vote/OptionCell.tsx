import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, faded, opacity, radius, tones } from '@/theme';
import { Faces } from '../People';
import { OptionControl, Tick, type OptionState } from './OptionControl';

const SHADES = [
  colors.sunken,
  ...[0.07, 0.13, 0.2, 0.3].map((strength) => faded(colors.mint, strength)),
];

/** In steps, so that one vote seldom repaints more than its own cell. */
export const shadeOf = (votes: number, most: number) =>
  SHADES[votes && Math.ceil((votes / most) * (SHADES.length - 1))];

export const OptionCell = memo(function OptionCell({
  shade,
  ...option
}: OptionState & { shade?: string }) {
  const { votes, ticked, pending } = option;
  return (
    <OptionControl
      option={option}
      style={[
        styles.cell,
        { backgroundColor: shade },
        ticked && styles.ticked,
        pending && styles.pending,
        option.passed && styles.passed,
      ]}
    >
      <View style={styles.count}>
        {(ticked || !option.disabled) && (
          <Tick ticked={pending ? 'pending' : ticked} size={16} />
        )}
        <Text
          variant={votes < 100 ? 'strong' : 'pill'}
          color={votes > 0 ? 'text' : 'muted'}
          figures
          selectable={false}
          maxFontSizeMultiplier={1.3}
        >
          {votes}
        </Text>
      </View>
      <Faces people={option.faces} size={18} />
      {option.closed && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.1}
          style={styles.closed}
        >
          Closed
        </Text>
      )}
      {option.leading && (
        <View style={styles.star}>
          <Icon name="star" size={12} color={colors.onAccent} />
        </View>
      )}
    </OptionControl>
  );
}, isEqual);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: 4,
    paddingBottom: 6,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.wash,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  ticked: { borderColor: colors.orange },
  pending: { borderStyle: 'dashed' },
  passed: { opacity: opacity.disabled },
  closed: { color: tones.amber.label },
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
