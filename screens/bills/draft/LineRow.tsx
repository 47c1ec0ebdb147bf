import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Beside } from '@/components/Beside';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LineView } from '@/lib/bills/lineView';
import { describeUnits } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { colors, faded, radius, size, space } from '@/theme';
import { toastProblem } from '@/utils/toasts';
import type { Draft } from './useDraft';

type Props = {
  line: LineView;
  /** Orange for my own claims, and sky for those that I make for others. */
  tone: 'orange' | 'sky';
  /** Leads the row's second line, in amber. */
  alert?: string;
  highlighted: boolean;
  onClaim: Draft['setClaim'];
};

const Tick = memo(function Tick({ color }: { color: string | null }) {
  return (
    <Icon
      name={color ? 'check-circle' : 'radio-button-unchecked'}
      size={26}
      color={color ?? colors.inputEdge}
    />
  );
});

const Dish = memo(function Dish(line: Pick<LineView, 'label' | 'total'>) {
  return (
    <Beside
      trailing={
        <Text variant="label" figures>
          {formatPesos(line.total)}
        </Text>
      }
    >
      <Text variant="strong">{line.label}</Text>
    </Beside>
  );
});

function describeClaims(line: LineView): string {
  const { qty, holders, unclaimedUnits } = line;
  if (line.overclaimed) return `More than the ${qty} ordered · ${holders}`;
  return [
    holders,
    unclaimedUnits > 0 && unclaimedUnits < qty && `${unclaimedUnits} left`,
    qty > 1 && !line.stepper && describeUnits(line),
  ]
    .filter(Boolean)
    .join(' · ');
}

function Units({ line, onClaim }: Pick<Props, 'line' | 'onClaim'>) {
  const { id, label, qty, stepper, shortcut } = line;
  if (!stepper) return null;
  const units = Math.round(stepper.units * 10) / 10;
  return (
    <View style={styles.units}>
      <Text variant="label" figures style={styles.count}>
        {units} of {qty}
      </Text>
      {shortcut && (
        <Button
          kind="link"
          label={shortcut.label}
          aria-label={`${shortcut.label}: ${label}`}
          onPress={() => onClaim(id, shortcut.claim)}
        />
      )}
      <Stepper
        label={label}
        value={units}
        max={stepper.most}
        onChange={(next) =>
          onClaim(
            id,
            next > units ? Math.floor(next) : Math.max(Math.ceil(next), 0),
          )
        }
      />
    </View>
  );
}

function Line({ line, tone, alert, highlighted, onClaim }: Props) {
  const { id, label, total, ticked, shortcut, cost } = line;
  const part = cost !== null && cost !== total && formatPesos(cost);

  function toggle() {
    if (line.taken)
      toastProblem(
        `All of ${label} is counted already. Ask whoever has it to share it.`,
      );
    else onClaim(id, ticked ? 0 : 'share');
  }

  const warning = alert || highlighted ? 'amber' : 'muted';
  return (
    <View style={[styles.row, ticked && styles[tone]]}>
      <View style={styles.top}>
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          aria-label={`${label}, ${formatPesos(total)}, ${line.holders}`}
          style={styles.claim}
          onPress={toggle}
        >
          <Tick color={ticked ? colors[tone] : null} />
          <View style={styles.words}>
            <Dish label={label} total={total} />
            {/* One line, or other people's claims would move the rows under my thumb. */}
            <Text
              variant="pill"
              color={line.overclaimed ? 'red' : warning}
              numberOfLines={1}
              testID={`holders-${id}`}
            >
              {alert
                ? `${alert} · `
                : part && (
                    <Text variant="pill" color={tone}>{`${part} · `}</Text>
                  )}
              {describeClaims(line)}
            </Text>
          </View>
        </Touchable>
        {shortcut && !line.stepper && (
          <Touchable
            aria-label={`${shortcut.label}: ${label}`}
            style={styles.shortcut}
            onPress={() => onClaim(id, shortcut.claim)}
          >
            <Text
              variant="caption"
              color="sky"
              centered
              maxFontSizeMultiplier={1.5}
            >
              {shortcut.label.replace(/ (?=\D)/, '\n')}
            </Text>
          </Touchable>
        )}
      </View>
      <Units line={line} onClaim={onClaim} />
    </View>
  );
}

export const LineRow = memo(Line, isEqual);

const styles = StyleSheet.create({
  row: {
    marginBottom: 3,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  orange: { backgroundColor: faded(colors.orange, 0.1) },
  sky: { backgroundColor: faded(colors.sky, 0.1) },
  top: { flexDirection: 'row' },
  claim: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  words: { flex: 1, minWidth: 0 },
  shortcut: {
    minWidth: size.button,
    paddingHorizontal: 6,
    marginVertical: space.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
  units: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 46,
    paddingRight: 6,
    paddingBottom: 6,
  },
  count: { flexGrow: 1 },
});
