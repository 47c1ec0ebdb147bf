// Every way in for tests and benchmarks. Only the emulators accept them.
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
  signInWithEmailLink,
  type Auth,
} from 'firebase/auth';
import { UnsecuredJWT, type JWTPayload } from 'jose';
import type { Callable } from '@/lib/command';
import { HOUR } from '@/lib/time';
import { PROJECT_ID } from './ports';
import { localServer } from './stack/localServer';
import { appUrl, authUrl, functionUrl } from './stack/place';

type Person = { uid: string; email: string };

/** What the token of a signed-in account says. */
export function claimsOf(uid: string) {
  const email = `${uid}@example.com`.toLowerCase();
  return { sub: uid, email, email_verified: true, provedEmail: email };
}

/** An ID token with no signature. */
export const idTokenOf = (projectId: string, uid: string) =>
  new UnsecuredJWT({ ...claimsOf(uid), auth_time: 1 })
    .setAudience(projectId)
    .setIssuer(`https://securetoken.google.com/${projectId}`)
    .setIssuedAt()
    .setExpirationTime('1h')
    .encode();

/** The Auth emulator takes plain JSON for Apple's or Google's ID token. */
export const providerToken = (sub: string, email: string, claims = {}) =>
  JSON.stringify({ sub, email, email_verified: true, ...claims });

export const customTokenFor = (uid: string) =>
  localServer().auth.createCustomToken(uid);

/** As the first release let anyone make, for any address. */
export const createPasswordAccount = (
  email: string,
  password: string,
  { emailVerified = false } = {},
) => localServer().auth.createUser({ email, password, emailVerified });

/** What a restart of the stack does to each account. */
export async function reimportAccount({ uid, email }: Person): Promise<void> {
  await localServer().auth.deleteUser(uid);
  await localServer().auth.importUsers([{ uid, email }]);
}

/** A phone's Auth on the emulator, signed out. Its app is the caller's to delete. */
export function connectPhoneAuth(): Auth {
  const options = { projectId: PROJECT_ID, apiKey: 'local' };
  const auth = getAuth(initializeApp(options, randomUUID()));
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  return auth;
}

/** No blocking function sees a custom token, so its session is like a pass, or one of the first release. */
export const signInUnvetted = async (auth: Auth, uid: string) =>
  signInWithCustomToken(auth, await customTokenFor(uid));

async function signInVetted(auth: Auth, email: string) {
  const link = await localServer().auth.generateSignInWithEmailLink(email, {
    url: appUrl,
    handleCodeInApp: true,
  });
  return signInWithEmailLink(auth, email, link);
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

type Site = { origin: string; apiKey: string };

function browserStateOf(user: object, { origin, apiKey }: Site) {
  const name = `firebase:authUser:${apiKey}:[DEFAULT]`;
  const value = JSON.stringify({ ...user, appName: '[DEFAULT]' });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name, value }] }],
  };
}

/** A browser's storage after this person has signed in, for tests that are not about signing in. */
export async function signedInState(
  { uid, email }: Person,
  { vetted = true } = {},
) {
  const auth = connectPhoneAuth();
  const { user } = await (vetted
    ? signInVetted(auth, email)
    : signInUnvetted(auth, uid));
  const state = browserStateOf(user.toJSON(), {
    origin: appUrl,
    apiKey: 'local',
  });
  await deleteApp(auth.app);
  return state;
}

/** The same for a release's web app, which cannot reach the Auth emulator. */
export const releaseSignedInState = (
  uid: string,
  site: Site & { projectId: string },
) =>
  browserStateOf(
    {
      uid,
      emailVerified: true,
      isAnonymous: false,
      stsTokenManager: {
        accessToken: idTokenOf(site.projectId, uid),
        refreshToken: 'unused',
        expirationTime: Date.now() + HOUR,
      },
    },
    site,
  );
