import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAnswer } from '@/hooks/useAnswer';
import type { Share } from '@/lib/settle/share';
import { guestMessage } from '@/lib/settle/summary';
import { describeError } from '@/utils/describeError';
import { shareMessage } from '../sharing/shareMessage';

export function GuestLink({ share }: { share: Share }) {
  const { billId, dinerId } = share;
  // Fetched ahead, since a browser opens its share sheet only straight after a tap.
  const link = useAnswer('getGuestLink', { billId, seatId: dinerId });

  const send = () =>
    link.data
      ? shareMessage(
          guestMessage(share, link.data.url),
          `Send it to ${share.name} alone.`,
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
