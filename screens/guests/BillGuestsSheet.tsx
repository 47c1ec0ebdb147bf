import { useQueryClient } from '@tanstack/react-query';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { askFirst, showMenu } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useAnswer } from '@/hooks/useAnswer';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import type { Bill, Seat } from '@/lib/bills/bill';
import { runsBill } from '@/lib/bills/seats';
import { describeGuest } from '@/lib/bills/wording';
import { guestSeats } from '@/lib/guests/seats';
import { invitePath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { colors } from '@/theme';
import { toastDone } from '@/utils/toasts';
import { LinkQr, useMaySendLink } from '../sharing/links';
import { useSeatMenu } from './useSeatMenu';

const QR_SIZE = 200;

type Props = { bill: WithId<Bill> };

/** The bill's own link, large enough to scan from across a table. */
export function TableQr({ bill }: Props) {
  const link = useAnswer('getBillLink', { billId: bill.id });
  if (link.status !== 'ready')
    return <Unloaded state={link} what="this bill’s link" cards={1} />;
  return (
    <Column gap="sm">
      <LinkQr
        link={
          backend().config.publicUrl +
          invitePath(link.data.token, { bill: bill.id })
        }
        label="QR code of this bill’s link"
        size={QR_SIZE}
      />
      <Text variant="secondary" color="muted" centered>
        Point a camera at this. It opens this bill and nothing else, with no app
        and no account.
      </Text>
    </Column>
  );
}

function ReplaceLinkButton({ bill }: Props) {
  const command = useCommand('replaceBillLink');
  const queries = useQueryClient();
  async function replace() {
    const sure = await askFirst({
      title: 'Replace this bill’s link?',
      message:
        'The old link and QR code stop working at once. Whoever is on the bill stays.',
      yes: 'Replace',
      destructive: true,
    });
    const key = { billId: bill.id };
    const outcome = sure && (await command.run(key));
    if (!outcome || !outcome.ok) return;
    queries.setQueryData(['getBillLink', key], outcome.reply);
    toastDone('The bill has a new link.');
  }
  return (
    <Button
      kind="link"
      icon="autorenew"
      label="Replace link"
      busy={command.busy}
      onPress={replace}
    />
  );
}

/** A bill's link, its guests, and whoever came by the link and waits to see the photo. */
export function BillGuestsSheet({
  bill,
  onClose,
}: Props & { onClose(): void }) {
  const { uid } = useSession();
  const runs = runsBill(bill, uid);
  const hasLink = useMaySendLink(bill);
  const seatItems = useSeatMenu(
    { kind: 'bill', id: bill.id },
    bill.seats,
    runs,
  );
  const letting = useCommand('letIn');
  const guests = guestSeats(bill.seats).filter((seat) => !seat.absent);
  const waits = (seat: Seat) =>
    runs &&
    bill.photoIds.length > 0 &&
    !!bill.heldBackIds?.some((id) => id === seat.uid);
  const rows = bill.seats.filter(
    (seat) => guests.includes(seat) || waits(seat),
  );

  function describe(seat: Seat) {
    if (waits(seat)) return 'Cannot see the photo yet';
    if (seat.uid === uid) return 'You';
    return `${describeGuest(bill, seat)}${seat.uid ? ' · On their own phone' : ''}`;
  }

  return (
    <Sheet title={hasLink ? 'Link and guests' : 'Guests'} onClose={onClose}>
      {hasLink && <TableQr bill={bill} />}
      {runs && <ReplaceLinkButton bill={bill} />}
      {rows.length > 0 && (
        <List>
          {rows.map((seat) => (
            <ListRow
              key={seat.id}
              leading={<Avatar person={seat} size={32} />}
              title={seat.name}
              hint={describe(seat)}
              trailing={
                <Row gap="none">
                  {waits(seat) && (
                    <Button
                      kind="link"
                      label="Let in"
                      aria-label={`Let ${seat.name} in`}
                      onPress={() =>
                        letting.run({ billId: bill.id, seatId: seat.id })
                      }
                    />
                  )}
                  {seat.guest && seat.uid !== uid && (
                    <IconButton
                      icon="more-horiz"
                      color={colors.muted}
                      label={`Manage ${seat.name}`}
                      onPress={() => showMenu(seat.name, seatItems(seat))}
                    />
                  )}
                </Row>
              }
            />
          ))}
        </List>
      )}
      {rows.length === 0 && !hasLink && (
        <Text color="muted">This bill has no guests.</Text>
      )}
    </Sheet>
  );
}
