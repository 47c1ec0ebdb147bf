import type { PhotoKey } from '../photos';

/** A user has one QR image. */
export const paymentQrOf = (uid: string): PhotoKey => ({
  parentPath: `users/${uid}`,
  photoId: 'payment-qr',
});
