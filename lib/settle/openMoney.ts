import { sum, type Centavos } from '../money';
import {
  dueFrom,
  otherParty,
  totalOf,
  unconfirmedFrom,
  type Share,
} from './share';

export type OpenMoney = {
  /** Falls as soon as one says "I paid". */
  youOwe: Centavos;
  /** Falls only once one says "Received". */
  owedToYou: Centavos;
  /** The part of `owedToYou` that others say they have sent. */
  toConfirm: Centavos;
  /** Sent, and waiting for the other's "Received". */
  sent: Centavos;
};

export function openMoney(shares: Share[], uid: string): OpenMoney {
  const mine = shares.filter(({ openFor }) => openFor.includes(uid));
  const total = (amountOn: (share: Share) => Centavos) =>
    sum(mine.map((share) => Math.abs(amountOn(share))));
  const toConfirm = total((share) =>
    totalOf(unconfirmedFrom(share, otherParty(share, uid))),
  );
  return {
    youOwe: total((share) => dueFrom(share, uid)),
    owedToYou:
      toConfirm + total((share) => dueFrom(share, otherParty(share, uid))),
    toConfirm,
    sent: total((share) => totalOf(unconfirmedFrom(share, uid))),
  };
}

export type OpenBill = OpenMoney & { billId: string; title: string };

/** Bills that need something of this person come first. */
export function openBills(shares: Share[], uid: string): OpenBill[] {
  const titles = new Map(shares.map((each) => [each.billId, each.billTitle]));
  return [...titles]
    .map(([billId, title]) => ({
      billId,
      title,
      ...openMoney(
        shares.filter((share) => share.billId === billId),
        uid,
      ),
    }))
    .sort(
      (a, b) =>
        b.youOwe - a.youOwe ||
        b.toConfirm - a.toConfirm ||
        b.owedToYou - a.owedToYou,
    );
}
