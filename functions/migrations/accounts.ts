import { userDoc } from '@/lib/account/refs';
import { Refusal } from '@/lib/refusal';
import { findPayload } from '../payqr/findPayload';
import type { MigrationStep } from './step';

/** Fixes whose address each account is, and ends the sessions of those that have a password. */
export const accountOwners: MigrationStep = {
  to: 2,
  name: 'account-owners',
  collection: 'users',
  async migrate({ id: uid }, _tx, _raw, { auth }) {
    const [user] = (await auth.getUsers([{ uid }])).users;
    if (!user) return;
    if (user.passwordHash) await auth.revokeRefreshTokens(uid);
    await auth.setCustomUserClaims(uid, {
      ownerEmail: user.email,
      ...user.customClaims,
    });
  },
};

/** Reads the code in each stored payment picture. One that cannot be read stays a picture. */
export const qrPayloads: MigrationStep = {
  to: 2,
  name: 'qr-payloads',
  collection: 'users',
  async migrate({ id: uid, path, fields }, tx, raw) {
    const picture = await raw.get(`${path}/photos/payment-qr-full`);
    if (!picture) return;
    const file = Buffer.from(String(picture.fields.jpeg), 'base64');
    const found = await findPayload(file).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (found && 'payload' in found)
      tx.update(userDoc(uid), {
        payment: { ...(fields.payment as object), qr: found.payload },
      });
  },
};
