import { userDoc } from '@/lib/account/refs';
import { billDoc } from '@/lib/bills/refs';
import { qrUnder } from '@/lib/settle/payment';
import { paymentCopyDoc, sharesOf } from '@/lib/settle/refs';
import type { Handler } from '../core/handler';
import type { Store, Tx } from '../core/store';
import { encodePhoto } from '../photos/encodePhoto';
import { deletePhoto, savePhoto } from '../photos/photoStore';
import { readPhoto } from '../photos/readPhoto';
import { paymentCopiesOf } from './refs';

/** Reads the payer's details, and returns the write that puts them on the bill. */
export async function preparePaymentCopy(
  tx: Tx,
  billId: string,
  ownerId: string,
) {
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
      if (!(await tx.get(paymentCopyDoc(billId, uid)))) return;
      const shares = await tx.list(sharesOf(billId));
      if (shares.every(({ state }) => state === 'received'))
        return deletePaymentCopy(tx, billId, uid);
      const writeCopy = await preparePaymentCopy(tx, billId, uid);
      writeCopy();
    });
  }
}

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
