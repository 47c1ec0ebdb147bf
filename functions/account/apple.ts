import { importPKCS8, SignJWT } from 'jose';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import type { Server, ServerSettings } from '../core/server';
import { appleTokenDoc } from './refs';

type AppleKey = NonNullable<ServerSettings['apple']>;

const TIMEOUT_MS = 8000;

async function askApple(
  apple: AppleKey,
  path: string,
  fields: Record<string, string> & { client_id: string },
) {
  const secret = await new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(fields.client_id)
    .setAudience(apple.origin)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
  return fetch(apple.origin + path, {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_secret: secret }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
}

/** Apple's code lasts minutes, so it is exchanged at sign-in for the token that deletion must revoke. */
export const keepAppleToken: Handler<'keepAppleToken'> = async (
  { authorizationCode },
  { settings: { apple, appId }, store, uid, once },
) => {
  if (!apple) refuse('failed-precondition', 'Apple sign-in is not set up.');
  const response = await askApple(apple, '/auth/token', {
    client_id: appId,
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  if (response.status === 400) {
    // A code works once, so this is also Apple's answer to a repeat.
    if (await store.get(appleTokenDoc(uid))) return;
    refuse('permission-denied', 'Apple did not accept that sign-in.');
  }
  if (!response.ok) throw new Error(`Apple answered ${response.status}.`);
  const tokens = (await response.json()) as { refresh_token: string };
  await once(async (tx) =>
    tx.set(appleTokenDoc(uid), { refreshToken: tokens.refresh_token }),
  );
};

export async function revokeAppleToken(
  { settings: { apple, appId }, store }: Server,
  uid: string,
) {
  const kept = await store.get(appleTokenDoc(uid));
  if (!kept) return;
  if (!apple) throw new Error('Revoking an Apple token needs the Apple key.');
  const response = await askApple(apple, '/auth/revoke', {
    client_id: appId,
    token: kept.refreshToken,
    token_type_hint: 'refresh_token',
  });
  if (!response.ok) throw new Error(`Apple answered ${response.status}.`);
  await store.deleteTree(appleTokenDoc(uid));
}
