import { randomBytes } from 'node:crypto';
import { findDiner, mayActFor } from '@/lib/bills/seats';
import { billDoc } from '@/lib/bills/refs';
import { idField } from '@/lib/fields';
import { refuse } from '@/lib/refusal';
import { shareDoc } from '@/lib/settle/refs';
import { hasGuestPage } from '@/lib/settle/share';
import type { Handler } from '../core/handler';
import type { Store } from '../core/store';
import { refuseUnlessFinal } from './access';
import { guestLinkDoc, guestLinksWith } from './refs';

export const getGuestLink: Handler<'getGuestLink'> = (
  { billId, dinerId },
  { once, settings, uid },
) =>
  once(async (tx) => {
    const [bill, share, link] = await Promise.all([
      tx.get(billDoc(billId)),
      tx.get(shareDoc(billId, dinerId)),
      tx.get(guestLinkDoc(billId, dinerId)),
    ]);
    if (
      !bill?.peopleIds.includes(uid) ||
      !mayActFor(bill, uid, findDiner(bill, dinerId))
    )
      refuse(
        'permission-denied',
        'Only the organizer, the payer or the guest’s host can send this link.',
      );
    refuseUnlessFinal(bill);
    if (!share || !hasGuestPage(share))
      refuse('failed-precondition', 'Only a guest’s open share has a link.');

    const token = link?.token ?? randomBytes(16).toString('hex');
    tx.set(guestLinkDoc(billId, dinerId), { token });
    return { url: `${settings.publicUrl}/share/${billId}/${token}` };
  });

/** Null for a wrong link, and for one whose share has been received. */
export async function followGuestLink(
  store: Store,
  billId: string,
  token: string,
) {
  if (![billId, token].every((part) => idField.safeParse(part).success))
    return null;
  const [link] = await store.list(guestLinksWith(billId, token));
  if (!link) return null;
  const [bill, share] = await Promise.all([
    store.get(billDoc(billId)),
    store.get(shareDoc(billId, link.id)),
  ]);
  return bill && share && hasGuestPage(share) ? { bill, share } : null;
}
