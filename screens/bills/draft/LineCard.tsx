import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '@/components/Avatar';
import { Beside } from '@/components/Beside';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LineView } from '@/lib/bills/lineView';
import { describeUnits } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { colors, radius, size, space, textStyles, tones } from '@/theme';
import type { Draft } from './useDraft';

type Props = {
  line: LineView;
  pending: boolean;
  pointedOut: boolean;
  onClaim: Draft['setClaim'];
  /** Null for those who may not give a line to everyone. */
  onChange: Draft['change'] | null;
};

function EveryoneToggle({
  line,
  onChange,
}: {
  line: LineView;
  onChange: Draft['change'];
}) {
  const color = line.givenToAll ? 'orange' : 'muted';
  return (
    <Touchable
      role="switch"
      aria-checked={line.givenToAll}
      aria-label={`Everyone had ${line.label}`}
      style={styles.everyone}
      onPress={() =>
        onChange({ kind: 'everyone', lineId: line.id, on: !line.givenToAll })
      }
    >
      <Icon name="groups" size={22} color={colors[color]} />
      <Text variant="caption" color={color}>
        All
      </Text>
    </Touchable>
  );
}

// Its height is fixed, or other people's claims would move the lines under my thumb.
function Holders({ line, pending }: Pick<Props, 'line' | 'pending'>) {
  const { faces, holders, cost, total } = line;
  const myPart = cost !== null && cost !== total && formatPesos(cost);
  const lead = pending ? 'Pending' : myPart;
  return (
    <Row style={styles.holders}>
      {faces.length > 0 && <AvatarStack people={faces} size={22} />}
      <Text
        variant="pill"
        color="muted"
        grow
        numberOfLines={2}
        testID={`holders-${line.id}`}
      >
        {lead && (
          <Text variant="pill" style={pending ? styles.pending : styles.cost}>
            {lead}
          </Text>
        )}
        {lead ? ` · ${holders}` : holders}
      </Text>
    </Row>
  );
}

function Line({ line, pending, pointedOut, onClaim, onChange }: Props) {
  const { id, label, qty, total, claim, looseUnits } = line;
  const mine = claim !== 0;
  return (
    <View
      style={[
        styles.card,
        mine && styles.mine,
        pointedOut && styles.pointedOut,
        line.overclaimed && styles.wrong,
      ]}
    >
      <View style={styles.top}>
        <Touchable
          role="checkbox"
          aria-checked={mine}
          aria-label={`${label}, ${formatPesos(total)}, ${line.holders}`}
          style={styles.claim}
          onPress={() => onClaim(id, mine ? 0 : 'share')}
        >
          <View style={styles.mark}>
            <Icon
              name={mine ? 'check-circle' : 'radio-button-unchecked'}
              size={26}
              color={mine ? colors.orange : colors.inputEdge}
            />
          </View>
          <Column gap="none" grow>
            <Beside
              trailing={
                <Text variant="strong" figures>
                  {formatPesos(total)}
                </Text>
              }
            >
              <Text variant="strong">{label}</Text>
            </Beside>
            <Holders line={line} pending={pending} />
            {line.overclaimed && (
              <Text variant="pill" color="red">
                More is claimed than the {qty} ordered
              </Text>
            )}
          </Column>
        </Touchable>
        {onChange && <EveryoneToggle line={line} onChange={onChange} />}
      </View>
      {qty > 1 && (
        <Row style={styles.units}>
          <Text variant="secondary" color="muted" grow>
            {describeUnits(line)}
            {line.unclaimed && looseUnits < qty && ` · ${looseUnits} left`}
          </Text>
          <Stepper
            label={label}
            value={claim === 'share' ? null : claim}
            max={line.mostUnits}
            onChange={(count) => onClaim(id, count)}
          />
        </Row>
      )}
    </View>
  );
}

// The handlers never change, and everything else is plain data.
export const LineCard = memo(
  Line,
  (a, b) => JSON.stringify(a) === JSON.stringify(b),
);

const styles = StyleSheet.create({
  card: {
    marginTop: space.sm,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { borderColor: tones.orange.edge, backgroundColor: tones.orange.fill },
  pointedOut: { borderColor: colors.amber },
  wrong: { borderColor: colors.red },
  top: { flexDirection: 'row' },
  claim: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingBottom: space.xs,
  },
  mark: { marginBottom: space.sm },

  holders: { minHeight: 2 * textStyles.pill.lineHeight },
  pending: { color: colors.amber },
  cost: { color: tones.orange.label },
  everyone: {
    minWidth: size.button,
    alignItems: 'center',
    marginVertical: space.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
  units: {
    marginLeft: space.md,
    marginRight: space.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
