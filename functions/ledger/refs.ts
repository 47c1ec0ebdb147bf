import { z } from 'zod/v3';
import type { Debt } from '@/lib/ledger/debt';
import type { SettleUp } from '@/lib/ledger/settleUp';
import { docRef, queryRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';

export const everyDebtOf = (uid: string) =>
  queryRef<Debt>('debts', { where: [['actorIds', 'array-contains', uid]] });

export const debtsOfSeat = (seatId: string) =>
  queryRef<Debt>('debts', { where: [['seatIds', 'array-contains', seatId]] });

export const openDebtsOfPair = (pair: string) =>
  queryRef<Debt>('debts', {
    where: [
      ['pair', '==', pair],
      ['open', '==', true],
    ],
  });

export const debtsToRemindOf = (now: Instant) =>
  queryRef<Debt>('debts', { where: [['remindAt', '<=', now]], limit: 500 });

export const settleUpsAffecting = (uid: string) =>
  queryRef<SettleUp>('settleUps', {
    where: [['affectedIds', 'array-contains', uid]],
  });

export const guestLinkSchema = z.object({ token: z.string() });
type GuestLink = z.infer<typeof guestLinkSchema>;

/** Apart from the guest's debts, which the whole group can read. */
export const guestLinkDoc = (billId: string, seatId: string) =>
  docRef<GuestLink>(`bills/${billId}/guestLinks/${seatId}`);

export const guestLinksWith = (billId: string, token: string) =>
  queryRef<GuestLink>(`bills/${billId}/guestLinks`, {
    where: [['token', '==', token]],
  });
