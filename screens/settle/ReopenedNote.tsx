import { Banner } from '@/components/Banner';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { shareDoc } from '@/lib/settle/refs';
import { totalOf } from '@/lib/settle/share';

/** Says, on a reopened draft, that earlier payments still count. */
export function ReopenedNote({ bill }: { bill: WithId<Bill> }) {
  const { uid } = useSession();
  const mine = useLive(bill.finalizedAt ? shareDoc(bill.id, uid) : null);
  if (!bill.finalizedAt) return null;
  const paid = totalOf(mine.data?.payments ?? []);
  return (
    <Banner
      icon="history"
      message={
        paid > 0
          ? `This bill is being corrected. The ${formatPesos(paid)} that you paid still counts, so you will settle only the difference.`
          : 'This bill is being corrected. Payments already made still count, so those who paid will settle only the difference.'
      }
    />
  );
}
