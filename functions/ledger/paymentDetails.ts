import { userDoc } from '@/lib/account/refs';
import { withAgreement } from '@/lib/ledger/holders';
import { payeeShownTo, type PayeeDetails } from '@/lib/ledger/paymentDetails';
import { debtDoc } from '@/lib/ledger/refs';
import { paymentQrOf } from '@/lib/payqr/refs';
import { photoDoc } from '@/lib/photos';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import type { Reader } from '../core/store';
import { holdersOf, readDebts, storeDebts } from './debts';

/** Straight from their owner's documents: with no copies, no old number is left anywhere. */
export async function detailsOf(
  reader: Reader,
  uid: string,
  withPicture: boolean,
): Promise<PayeeDetails> {
  const [user, photo] = await Promise.all([
    reader.get(userDoc(uid)),
    reader.get(photoDoc(paymentQrOf(uid), withPicture ? 'full' : 'thumb')),
  ]);
  const picture = user && photo;
  return {
    details: user?.payment ?? {},
    hasPicture: picture !== null,
    picture: withPicture ? picture : null,
  };
}

export const readPaymentDetails: Handler<'readPaymentDetails'> = async (
  { debtId, withPicture },
  { store, uid },
) => {
  const debt = await store.get(debtDoc(debtId));
  const payeeId =
    (debt && payeeShownTo(debt, uid)) ??
    refuse(
      'permission-denied',
      'Payment details show only to those who owe, once their owner has agreed.',
    );
  return detailsOf(store, payeeId, withPicture);
};

export const agreeToBeOwed: Handler<'agreeToBeOwed'> = (
  { debtIds },
  { once, uid },
) =>
  once(async (tx) => {
    const debts = await readDebts(tx, debtIds, (debt) =>
      holdersOf([debt]).includes(uid),
    );
    storeDebts(
      tx,
      debts.map((debt) => withAgreement(debt, uid)),
      debts,
    );
  });
