import { userDoc } from '@/lib/account/refs';
import { paymentQrOf } from '@/lib/payqr/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { encodePhoto } from '../photos/encodePhoto';
import { deletePhoto, savePhoto } from '../photos/photoStore';
import { findPayload } from './findPayload';

const setPaymentQr: Handler<'setPaymentQr'> = async (
  { photo },
  { once, uid },
) => {
  const file = photo === null ? null : Buffer.from(photo, 'base64');
  const picture = file && (await encodePhoto(file));
  const found = file && (await findPayload(file));
  await once(async (tx) => {
    const user =
      (await tx.get(userDoc(uid))) ??
      refuse('failed-precondition', 'Give your name first.');
    // Together, so that a new picture is never shown beside the old account's code.
    const qr = found && 'payload' in found ? found.payload : null;
    tx.update(userDoc(uid), { payment: { ...user.payment, qr } });
    if (picture) savePhoto(tx, paymentQrOf(uid), picture);
    else deletePhoto(tx, paymentQrOf(uid));
  });
};

export const payQrHandlers = { setPaymentQr };
