import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Bill } from '@/lib/bills/bill';
import { seatOfPerson } from '@/lib/bills/seats';
import { historyOf } from '@/lib/ledger/statement';
import { formatPesos, type Centavos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { formatWhen } from '@/lib/time';

type Revision = ReturnType<typeof historyOf>[number];

/** Whoever runs a bill need not have a seat on it. */
export const nameOn = (bill: Bill, uid: string) =>
  seatOfPerson(bill, uid)?.name ?? 'The organizer';

/** The amounts that one Finalize set or changed. */
export function ChangedAmounts({ revision }: { revision: Revision }) {
  const { total, totalBefore, shares, paid } = revision;
  const row = (label: string, from: Centavos, to: Centavos) => (
    <Row key={label} accessible spread wrap gap="xs">
      <Text variant="secondary">{label}</Text>
      <Text variant="label" figures>
        {totalBefore !== null && (
          <Text variant="secondary" color="muted">
            {`${formatPesos(from)} → `}
          </Text>
        )}
        {formatPesos(to)}
      </Text>
    </Row>
  );
  return (
    <Column gap="sm">
      {total !== totalBefore && row('Total', totalBefore ?? 0, total)}
      {paid.map(({ seat, from, to }) => row(`${seat.name} paid`, from, to))}
      {shares.map(({ seat, from, to }) =>
        row(`${seat.name}’s share`, from, to),
      )}
      {shares.length + paid.length === 0 && (
        <Text variant="secondary">No amount changed.</Text>
      )}
    </Column>
  );
}

type Props = { bill: WithId<Bill>; onClose(): void };

export function HistorySheet({ bill, onClose }: Props) {
  return (
    <Sheet title="History" onClose={onClose}>
      {historyOf(bill)
        .map((revision, index) => (
          <Card key={index}>
            <Column gap="none">
              <Text variant="strong">
                {nameOn(bill, revision.by)}{' '}
                {index === 0 ? 'finalized it' : 'corrected it'}
              </Text>
              <Text variant="secondary" color="muted">
                {formatWhen(revision.at)}
              </Text>
            </Column>
            <ChangedAmounts revision={revision} />
          </Card>
        ))
        .reverse()}
    </Sheet>
  );
}
