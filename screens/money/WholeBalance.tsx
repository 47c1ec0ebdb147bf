import { List, ListRow } from '@/components/List';
import { useSession } from '@/hooks/useSession';
import type { Balance } from '@/lib/ledger/balances';
import { Figure } from './Figure';
import { countedDebts, describeDebts, standingOf } from './standing';
import { useBalances } from './useBalances';

type Props = { part: Balance; onOpen(pair: string): void };

/** From one bill or group, the way to all that is open with that person. Nothing if there is no more. */
export function WholeBalance({ part, onOpen }: Props) {
  const { uid } = useSession();
  const whole = useBalances().data?.find(({ pair }) => pair === part.pair);
  const debts = whole ? countedDebts(whole) : [];
  const inPart = new Set(part.debts.map(({ id }) => id));
  if (!whole || debts.every(({ id }) => inPart.has(id))) return null;
  const { title, headline, amount, tone } = standingOf(whole, uid);
  return (
    <List>
      <ListRow
        icon="call-merge"
        title={title ?? headline}
        hint={`In all · ${describeDebts(debts)}`}
        trailing={<Figure amount={amount} tone={tone} />}
        onPress={() => onOpen(whole.pair)}
      />
    </List>
  );
}
