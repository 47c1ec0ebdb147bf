import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { Unloaded } from '@/components/Unloaded';
import type { Bill } from '@/lib/bills/bill';
import type { Loadable } from '@/lib/loadable';
import type { WithId } from '@/lib/refs';
import { BillRow } from './BillRow';

type Props = {
  state: Loadable<unknown>;
  rows: WithId<Bill>[];
  showMore?: (() => void) | null;
};

export function BillList({ state, rows, showMore }: Props) {
  return (
    <>
      {rows.length > 0 && (
        <List>
          {rows.map((bill) => (
            <BillRow key={bill.id} bill={bill} />
          ))}
        </List>
      )}
      {state.status !== 'ready' && (
        <Unloaded state={state} what="the bills" cards={1} />
      )}
      {showMore && (
        <Button kind="link" label="Show more bills" onPress={showMore} />
      )}
    </>
  );
}
