import { Card } from '@/components/Card';
import { Divider } from '@/components/Layout';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import type { WithId } from '@/lib/refs';
import { amountToPaste } from '@/lib/settle/payment';
import type { Share } from '@/lib/settle/share';
import { standingOf, statusOf } from '@/lib/settle/statement';
import { CopyButton } from '../sharing/CopyButton';
import { Headline } from './Headline';
import { PayTo } from './PayTo';
import { STATUS_LOOKS } from './ShareRow';
import { StepButton } from './StepButton';

/** What I owe on this bill, and where to send it. */
export function DinerCard({
  bill,
  share,
}: {
  bill: WithId<Bill>;
  share: Share;
}) {
  const status = statusOf(share);
  const { icon, tone: tableTone } = STATUS_LOOKS[status];
  // To the table a refund is pending, but to me it is money coming.
  const tone = status === 'refundDue' ? 'mint' : tableTone;
  const standing = standingOf(share, mainPayer(bill).name);
  const owing = status === 'owes';
  return (
    <Card tone={tone === 'neutral' ? undefined : tone}>
      <Headline
        {...standing}
        tone={tone}
        icon={icon}
        action={
          owing && (
            <CopyButton what="amount" text={amountToPaste(standing.amount)} />
          )
        }
      />
      {owing && <Divider />}
      {owing && <PayTo bill={bill} amount={standing.amount} />}
      {status === 'marked' && (
        <StepButton small kind="quiet" share={share} step="undoPaid" />
      )}
    </Card>
  );
}
