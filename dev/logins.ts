// Ways in for tests and benchmarks. Only the emulators accept them.
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
  signInWithEmailLink,
} from 'firebase/auth';
import { UnsecuredJWT, type JWTPayload } from 'jose';
import type { Callable } from '@/lib/command';
import { PROJECT_ID } from './ports';
import { localServer } from './stack/localServer';
import { appUrl, authUrl, functionUrl } from './stack/place';

/** What the token of a signed-in account says. */
export function claimsOf(uid: string) {
  const email = `${uid}@example.com`.toLowerCase();
  return { sub: uid, email, email_verified: true, provedEmail: email };
}

/** Sends a command to the functions emulator, which accepts a token with no signature. */
export const callOverHttp = (
  callable: Callable,
  claims: JWTPayload,
  name: string,
  input: unknown,
) =>
  fetch(functionUrl(callable), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${new UnsecuredJWT(claims).encode()}`,
    },
    body: JSON.stringify({ data: { name, requestId: randomUUID(), input } }),
  });

/** A browser's storage after this person has signed in, for tests that are not about signing in. */
export async function signedInState(
  { uid, email }: { uid: string; email: string },
  { vetted = true } = {},
) {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'local' },
    randomUUID(),
  );
  const auth = getAuth(app);
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  const link = await localServer().auth.generateSignInWithEmailLink(email, {
    url: appUrl,
    handleCodeInApp: true,
  });
  // No blocking function sees a custom token, so its session is like one of the first release.
  const { user } = vetted
    ? await signInWithEmailLink(auth, email, link)
    : await signInWithCustomToken(
        auth,
        await localServer().auth.createCustomToken(uid),
      );
  const value = JSON.stringify({ ...user.toJSON(), appName: '[DEFAULT]' });
  await deleteApp(app);
  return {
    cookies: [],
    origins: [
      {
        origin: appUrl,
        localStorage: [{ name: 'firebase:authUser:local:[DEFAULT]', value }],
      },
    ],
  };
}
