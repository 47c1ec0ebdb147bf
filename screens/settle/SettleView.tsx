import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { sharesOf } from '@/lib/settle/refs';
import type { Share } from '@/lib/settle/share';

export function SettleView({ bill }: { bill: WithId<Bill> }) {
  const { uid } = useSession();
  const shares = useLive(sharesOf(bill.id));
  const pay = useCommand('markPaid');
  const receive = useCommand('markReceived');
  function control({ id, state, revision }: WithId<Share>) {
    const key = { billId: bill.id, dinerId: id, revision };
    if (state === 'received') return <Pill tone="mint" label="Settled" />;
    if (state === 'owed')
      return (
        id === uid && (
          <Button small label="I paid" onPress={() => pay.run(key)} />
        )
      );
    return (
      bill.payerId === uid && (
        <Button small label="Received" onPress={() => receive.run(key)} />
      )
    );
  }
  return (
    <Screen title={bill.title} subtitle="Settle">
      <List>
        {shares.data?.map((share) => (
          <ListRow
            key={share.id}
            title={bill.diners.find(({ id }) => id === share.id)?.name ?? ''}
            hint={formatPesos(share.amount)}
            trailing={control(share)}
          />
        ))}
      </List>
    </Screen>
  );
}
