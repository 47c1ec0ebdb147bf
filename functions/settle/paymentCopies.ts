import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import { billDoc } from '@/lib/bills/refs';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { qrUnder } from '@/lib/settle/payment';
import { paymentCopyDoc, sharesOf } from '@/lib/settle/refs';
import type { Handler } from '../core/handler';
import type { Store, Tx } from '../core/store';
import { encodePhoto } from '../photos/encodePhoto';
import { deletePhoto, savePhoto } from '../photos/photoStore';
import { readPhoto } from '../photos/readPhoto';
import { refuseUnlessFinal } from './access';
import { paymentCopiesOf } from './refs';

/** Reads the payer's details, and returns the write that puts them on the bill. */
export async function preparePaymentCopy(tx: Tx, bill: WithId<Bill>) {
  const [billId, ownerId] = [bill.id, mainPayer(bill).id];
  const [owner, qr] = await Promise.all([
    tx.get(userDoc(ownerId)),
    readPhoto(tx, qrUnder(userDoc(ownerId))),
  ]);
  return () => {
    if (!owner) return;
    tx.set(paymentCopyDoc(billId, ownerId), {
      billId,
      ownerId,
      details: owner.payment ?? {},
      hasQr: qr !== null,
    });
    if (qr) savePhoto(tx, qrUnder(billDoc(billId)), qr);
    else deletePhoto(tx, qrUnder(billDoc(billId)));
  };
}

export function deletePaymentCopy(tx: Tx, billId: string, ownerId: string) {
  tx.delete(paymentCopyDoc(billId, ownerId));
  deletePhoto(tx, qrUnder(billDoc(billId)));
}

/** Leaves no old number anywhere: open bills get the new details, settled ones lose theirs. */
export async function refreshPaymentCopies(store: Store, uid: string) {
  for (const { billId } of await store.list(paymentCopiesOf(uid))) {
    await store.transact(async (tx) => {
      const [bill, copy, shares] = await Promise.all([
        tx.get(billDoc(billId)),
        tx.get(paymentCopyDoc(billId, uid)),
        tx.list(sharesOf(billId)),
      ]);
      if (!copy) return;
      if (!bill || shares.every(({ state }) => state === 'received'))
        return deletePaymentCopy(tx, billId, uid);
      const writeCopy = await preparePaymentCopy(tx, bill);
      writeCopy();
    });
  }
}

export const confirmPayer: Handler<'confirmPayer'> = (
  { billId },
  { once, uid },
) =>
  once(async (tx) => {
    const bill = await tx.get(billDoc(billId));
    if (!bill || mainPayer(bill).id !== uid)
      refuse('permission-denied', 'You are not the payer of this bill.');
    refuseUnlessFinal(bill);
    const writeCopy = await preparePaymentCopy(tx, bill);
    writeCopy();
  });

export const setPaymentQr: Handler<'setPaymentQr'> = async (
  { photo },
  { once, store, uid },
) => {
  const image =
    photo === null ? null : await encodePhoto(Buffer.from(photo, 'base64'));
  const key = qrUnder(userDoc(uid));
  await once(async (tx) =>
    image ? savePhoto(tx, key, image) : deletePhoto(tx, key),
  );
  await refreshPaymentCopies(store, uid);
};
