import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAnswer } from '@/hooks/useAnswer';
import type { Bill, Seat } from '@/lib/bills/bill';
import type { WithId } from '@/lib/refs';
import { describeError } from '@/utils/describeError';
import { shareMessage } from '../sharing/shareMessage';

export function GuestLink({
  bill,
  guest,
}: {
  bill: WithId<Bill>;
  guest: Seat;
}) {
  // Fetched ahead, since a browser opens its share sheet only straight after a tap.
  const link = useAnswer('getGuestLink', { billId: bill.id, seatId: guest.id });

  const send = () =>
    link.data
      ? shareMessage(
          `${guest.name}, here is your share of ${bill.title}: ${link.data.url}`,
          `Send it to ${guest.name} alone.`,
        )
      : link.retry();

  return (
    <Card>
      <Text variant="secondary" color="muted">
        A private link shows this guest their share and where to pay, with no
        sign-in. It closes once the share is settled.
      </Text>
      {link.status === 'failed' && (
        <Banner tone="red" message={describeError(link.error)} />
      )}
      <Button
        small
        kind="tinted"
        tone="sky"
        icon={link.status === 'offline' ? 'cloud-off' : 'link'}
        label={
          link.status === 'offline' ? 'Needs connection' : 'Send private link'
        }
        busy={link.status === 'loading'}
        disabled={link.status === 'offline'}
        onPress={send}
      />
    </Card>
  );
}
