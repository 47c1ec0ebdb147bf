import { List } from '@/components/List';
import { PageEnd } from '@/components/PageEnd';
import type { Bill } from '@/lib/bills/bill';
import type { Loadable } from '@/lib/loadable';
import type { WithId } from '@/lib/refs';
import { BillRow } from './BillRow';

type Props = {
  state: Loadable<unknown>;
  rows: WithId<Bill>[];
  showMore?: (() => void) | null;
};

export function BillList({ rows, ...paged }: Props) {
  return (
    <>
      {rows.length > 0 && (
        <List>
          {rows.map((bill) => (
            <BillRow key={bill.id} bill={bill} />
          ))}
        </List>
      )}
      <PageEnd paged={paged} what="the bills" />
    </>
  );
}
