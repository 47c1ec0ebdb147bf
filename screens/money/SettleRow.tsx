import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Beside } from '@/components/Beside';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { dinersCoveredBy, dinersOf, findDiner } from '@/lib/bills/seats';
import { describeGuest, namesOf } from '@/lib/bills/wording';
import { actionsOnBalance } from '@/lib/ledger/actions';
import { balancesOf } from '@/lib/ledger/balances';
import {
  describeLine,
  type LineStatus,
  type SettleLine,
} from '@/lib/ledger/statement';
import { formatPesos } from '@/lib/money';
import { colors, space, tones, type Tone } from '@/theme';
import { ActionButton } from './DebtActions';
import { Figure } from './Figure';

const LOOKS: Record<LineStatus, { tone: Tone; icon: IconName }> = {
  payer: { tone: 'neutral', icon: 'credit-card' },
  disputed: { tone: 'red', icon: 'flag' },
  owes: { tone: 'amber', icon: 'schedule' },
  refundDue: { tone: 'amber', icon: 'undo' },
  marked: { tone: 'sky', icon: 'hourglass-top' },
  refundMarked: { tone: 'sky', icon: 'hourglass-top' },
  moved: { tone: 'neutral', icon: 'call-merge' },
  settled: { tone: 'mint', icon: 'check-circle' },
  forgiven: { tone: 'mint', icon: 'volunteer-activism' },
  closed: { tone: 'neutral', icon: 'check' },
  nothing: { tone: 'neutral', icon: 'check' },
};

type Props = { bill: Bill; line: SettleLine; onOpen(): void };

/** One person's line. A payment that waits for me is confirmed right on it. */
export function SettleRow({ bill, line, onOpen }: Props) {
  const { uid } = useSession();
  const { seat, status } = line;
  const mine = seat.uid === uid;
  const { tone, icon } = LOOKS[status];
  const balance =
    mine || status === 'payer'
      ? undefined
      : balancesOf(line.debts, uid).find(({ incoming }) => incoming.length > 0);
  const action = balance && actionsOnBalance(balance, uid).next;
  const covered = dinersCoveredBy(dinersOf(bill), seat.id);
  const state =
    status === 'payer' && bill.paidBy.length > 1
      ? `paid ${formatPesos(line.paid)}`
      : describeLine(line);
  const facts = [
    seat.guest && describeGuest(bill, seat),
    findDiner(bill, seat.id)?.treated && 'Treated',
    covered.length > 0 && `With ${namesOf(covered)}`,
  ].filter(Boolean);

  return (
    <Row wrap testID={`share-${seat.id}`} style={styles.line}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <Avatar person={seat} size={36} />
        <Beside grow trailing={!action && <Figure amount={line.share} />}>
          <Text variant="strong">
            {seat.name}
            {mine && ' (you)'}
          </Text>
          <Row gap="xs">
            <Icon name={icon} size={14} color={tones[tone].solid} />
            <Text variant="pill" color="muted" numberOfLines={2}>
              <Text variant="pill" style={{ color: tones[tone].solid }}>
                {state.charAt(0).toUpperCase() + state.slice(1)}
              </Text>
              {facts.map((fact) => ` · ${fact}`).join('')}
            </Text>
          </Row>
        </Beside>
      </Touchable>
      {action && (
        <ActionButton
          key={seat.id}
          small
          kind="tinted"
          tone="mint"
          accessibilityHint={`From ${balance.other.name}`}
          action={action}
          balance={balance}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.sm,
  },
});
