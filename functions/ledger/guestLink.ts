import { randomBytes } from 'node:crypto';
import { billDoc } from '@/lib/bills/refs';
import { findSeat, mayActFor } from '@/lib/bills/seats';
import { idField } from '@/lib/fields';
import { debtsOfBill } from '@/lib/ledger/refs';
import { hasGuestPage, settleLines } from '@/lib/ledger/statement';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import type { Reader } from '../core/store';
import { guestLinkDoc, guestLinksWith } from './refs';

/** `line` only while that guest has money open on the bill. */
async function guestLineOn(reader: Reader, billId: string, seatId: string) {
  const [bill, debts] = await Promise.all([
    reader.get(billDoc(billId)),
    reader.list(debtsOfBill(billId)),
  ]);
  const line = (bill ? settleLines(bill, debts) : []).find(
    (each) => each.seat.id === seatId && hasGuestPage(each),
  );
  return { bill, line };
}

export const getGuestLink: Handler<'getGuestLink'> = (
  { billId, seatId },
  { once, settings, uid },
) =>
  once(async (tx) => {
    const [{ bill, line }, link] = await Promise.all([
      guestLineOn(tx, billId, seatId),
      tx.get(guestLinkDoc(billId, seatId)),
    ]);
    if (
      !bill?.peopleIds.includes(uid) ||
      !mayActFor(bill, uid, findSeat(bill, seatId))
    )
      refuse(
        'permission-denied',
        'Only the organizer, a payer or the guest’s host can send this link.',
      );
    if (!line)
      refuse('failed-precondition', 'Only a guest’s open share has a link.');

    const token = link?.token ?? randomBytes(16).toString('hex');
    if (!link) tx.set(guestLinkDoc(billId, seatId), { token });
    return { url: `${settings.publicUrl}/share/${billId}/${token}` };
  });

/** Null for a wrong link, and for one whose share is settled. */
export async function followGuestLink(
  reader: Reader,
  billId: string,
  token: string,
) {
  if (![billId, token].every((part) => idField.safeParse(part).success))
    return null;
  const [link] = await reader.list(guestLinksWith(billId, token));
  if (!link) return null;
  const { bill, line } = await guestLineOn(reader, billId, link.id);
  return bill && line ? { bill, line } : null;
}
