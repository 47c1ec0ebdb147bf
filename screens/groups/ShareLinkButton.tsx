import { IconButton } from '@/components/IconButton';
import type { Bill } from '@/lib/bills/bill';
import { billMessage } from '@/lib/groups/messages';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { useBillLink } from '../guests/useBillLink';
import { shareMessage } from '../sharing/shareMessage';

/** Shares a bill's facts, and the link that admits to that bill alone. */
export function ShareLinkButton({ bill }: { bill: WithId<Bill> }) {
  const token = useBillLink(bill);
  if (!token) return null;
  return (
    <IconButton
      icon="share"
      label="Share link"
      onPress={() =>
        shareMessage(billMessage(backend().config.publicUrl, token, bill))
      }
    />
  );
}
