import { List } from '@/components/List';
import { PageEnd } from '@/components/PageEnd';
import { useLive } from '@/hooks/useLive';
import type { Bill } from '@/lib/bills/bill';
import type { Debt } from '@/lib/ledger/debt';
import type { Loadable } from '@/lib/loadable';
import type { QueryRef, WithId } from '@/lib/refs';
import { BillRow } from './BillRow';

type Props = {
  state: Loadable<unknown>;
  rows: WithId<Bill>[];
  /** The open debts that tell each final bill's state. */
  openDebts?: QueryRef<Debt>;
  showMore?: (() => void) | null;
};

export function BillList({ rows, openDebts, ...paged }: Props) {
  const hasFinal = rows.some(({ state }) => state === 'final');
  const debts = useLive((hasFinal && openDebts) || null).data;
  return (
    <>
      {rows.length > 0 && (
        <List>
          {rows.map((bill) => (
            <BillRow key={bill.id} bill={bill} debts={debts} />
          ))}
        </List>
      )}
      <PageEnd paged={paged} what="the bills" />
    </>
  );
}
