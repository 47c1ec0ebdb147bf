import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { deleteApp } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  linkWithCredential,
  signInWithCredential,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  updatePassword,
} from 'firebase/auth';
import { decodeJwt } from 'jose';
import {
  callOverHttp,
  connectPhoneAuth,
  createPasswordAccount,
  providerToken,
  signInUnvetted,
} from '@/dev/logins';
import { PROJECT_ID } from '@/dev/ports';
import { localServer } from '@/dev/stack/localServer';
import { LOOPBACK, ports } from '@/dev/stack/place';
import { sha256 } from '@/functions/core/sha256';
import { describeError } from '@/utils/describeError';
import { codeIn } from '../../support/account';
import { senderFor } from '../../support/actors';
import { createTestServer } from '../../support/testServer';

// The phone's own sign-in services run here, on the Auth emulator. Only what they import is stood in for.
const device = {};
const STAND_INS = {
  'expo-apple-authentication': {
    AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
    signInAsync: async () => device.apple(),
    formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
  },
  'expo-crypto': {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (_algorithm, text) => sha256(text),
    randomUUID,
  },
  '@react-native-google-signin/google-signin': {
    isSuccessResponse: ({ type }) => type === 'success',
    GoogleSignin: {
      configure() {},
      hasPlayServices: async () => true,
      signIn: async () => device.google(),
      signOut: async () => null,
    },
  },
  '@/services/backend': { backend: () => ({ auth: device.auth, config: {} }) },
  '@/services/commands': { sendCommand: async () => {} },
  '@/services/savedValue': { savedValue() {} },
  '@/services/serverClock': {},
};
for (const [name, exports] of Object.entries(STAND_INS))
  require.cache[require.resolve(name)] = { exports, loaded: true };

const { signInWithApple, signInWithGoogle, suggestedName } = Object.assign(
  {},
  ...['signInApple', 'signInGoogle', 'signIn'].map((name) =>
    module.require(`@/services/${name}`),
  ),
);

function newAuth(t) {
  const auth = connectPhoneAuth();
  t.after(() => deleteApp(auth.app));
  return auth;
}

/** Each way of signing in on one phone, resolving to the user. */
function setUp(t) {
  const auth = newAuth(t);
  device.auth = auth;
  // The emulator puts every client in the stack's own project.
  const server = { ...createTestServer(t), auth: localServer().auth };
  const send = senderFor(server, null);
  return {
    email: `${randomUUID()}@example.com`,
    async byCode(email, meanwhile = () => {}) {
      await send('sendSignInCode', { email });
      const code = codeIn(server.mails.at(-1));
      const { link } = await send('checkSignInCode', { email, code });
      await meanwhile();
      return (await signInWithEmailLink(auth, email, link)).user;
    },
    async byApple(email, fullName = null) {
      const user = sha256(email);
      device.apple = () => {
        const identityToken = providerToken(user, email);
        return { user, fullName, identityToken, authorizationCode: 'one-use' };
      };
      await signInWithApple();
      return auth.currentUser;
    },
    async byGoogle(email, claims = {}) {
      const data = { idToken: providerToken(sha256(email), email, claims) };
      device.google = () => ({ type: 'success', data });
      await signInWithGoogle();
      return auth.currentUser;
    },
  };
}

for (const order of [
  ['byCode', 'byGoogle', 'byApple'],
  ['byGoogle', 'byApple', 'byCode'],
  ['byApple', 'byCode', 'byGoogle'],
]) {
  test(`one address is one account in any letter case: ${order.join(', ')}`, async (t) => {
    const ways = setUp(t);
    const { email } = ways;
    const spellings = [email.toUpperCase(), email, email.replace('@e', '@E')];
    const uids = new Set();
    for (const [index, way] of order.entries()) {
      const user = await ways[way](spellings[index]);
      assert.equal(user.emailVerified, true);
      uids.add(user.uid);
      await device.auth.signOut();
    }
    assert.equal(uids.size, 1);
  });
}

test('the name that Apple gives only once is kept on the account', async (t) => {
  const { email, byApple } = setUp(t);
  const user = await byApple(email, { givenName: 'Ana', familyName: 'Cruz' });
  assert.equal(user.displayName, 'Ana Cruz');
});

test('Google’s name is suggested, and an emailed code suggests none', async (t) => {
  const { email, byCode, byGoogle } = setUp(t);
  await byGoogle(email, { name: 'Ben Uy' });
  assert.equal(suggestedName(), 'Ben Uy');
  await byCode(`other-${email}`);
  assert.equal(suggestedName(), '');
});

test('an address that Google has not verified does not open its owner’s account', async (t) => {
  const { email, byCode, byGoogle } = setUp(t);
  await byCode(email);
  await device.auth.signOut();
  const sentence = await byGoogle(email, { email_verified: false }).catch(
    describeError,
  );
  assert.match(sentence, /Sign in with an emailed code/);
  assert.equal(device.auth.currentUser, null);
});

const PASSWORD = 'hunter22';
const REFUSED = /does not show that the address is yours/;

/** The statuses with which the rules and a command answer a session's token. */
async function tryDoors(user) {
  const token = await user.getIdToken(true);
  const profile = `http://${LOOPBACK}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users/${user.uid}`;
  const answers = await Promise.all([
    fetch(profile, { headers: { Authorization: `Bearer ${token}` } }),
    callOverHttp('api', decodeJwt(token), 'createGroup', null),
  ]);
  return answers.map(({ status }) => status);
}
const SHUT = [403, 401];
// Let in, it finds no profile, and its input is not understood.
const OPEN = [404, 400];

const byGoogleAs = (auth, email) =>
  signInWithCredential(
    auth,
    GoogleAuthProvider.credential(providerToken(sha256(email), email)),
  );

/** An account as the first release could leave it: a stranger's password, verified by the address's owner. */
async function squat(t, email) {
  const { uid } = await createPasswordAccount(email, PASSWORD, {
    emailVerified: true,
  });
  const theirs = newAuth(t);
  await signInUnvetted(theirs, uid);
  return theirs;
}

test('nobody can register a password', async (t) => {
  const { email } = setUp(t);
  await assert.rejects(
    createUserWithEmailAndPassword(newAuth(t), email, PASSWORD),
    REFUSED,
  );
  await assert.rejects(localServer().auth.getUserByEmail(email));
});

for (const way of ['byCode', 'byGoogle', 'byApple']) {
  test(`no password or unvetted session opens the account of an owner who signs in ${way}`, async (t) => {
    const { email, ...ways } = setUp(t);
    const theirs = await squat(t, email);
    const owner = await ways[way](email);
    assert.equal(owner.uid, theirs.currentUser.uid);
    assert.deepEqual(await tryDoors(owner), OPEN);
    assert.deepEqual(await tryDoors(theirs.currentUser), SHUT);
    await assert.rejects(
      signInWithEmailAndPassword(theirs, email, PASSWORD),
      REFUSED,
    );

    await updatePassword(owner, 'added later');
    await assert.rejects(
      signInWithEmailAndPassword(theirs, email, 'added later'),
      REFUSED,
    );
  });
}

test('nor does a Google account that the stranger linked, or their own address put in its place', async (t) => {
  const { email, byCode } = setUp(t);
  const { auth } = localServer();
  const { uid } = await byCode(email);
  const theirs = `eve-${email}`;
  await auth.updateUser(uid, {
    providerToLink: {
      providerId: 'google.com',
      uid: sha256(theirs),
      email: theirs,
    },
  });
  await assert.rejects(byGoogleAs(newAuth(t), theirs), REFUSED);

  await auth.updateUser(uid, { email: theirs, emailVerified: true });
  await assert.rejects(byCode(theirs), REFUSED);
});

test('an unverified account loses its address when the owner signs in', async (t) => {
  const { email, byCode } = setUp(t);
  const early = await createPasswordAccount(email, PASSWORD);
  assert.notEqual((await byCode(email)).uid, early.uid);
});

test('a pass opens no account, and cannot be made into one', async (t) => {
  const { email, byCode } = setUp(t);
  const { auth } = localServer();
  const uid = `pass-${randomUUID()}`;
  const { user } = await signInUnvetted(newAuth(t), uid);
  const input = { name: 'Mine', type: 'friends' };
  const claims = {
    ...decodeJwt(await user.getIdToken()),
    email,
    provedEmail: email,
  };
  assert.equal(
    (await callOverHttp('api', claims, 'createGroup', input)).status,
    403,
  );
  const google = GoogleAuthProvider.credential(
    providerToken(uid, `other-${email}`),
  );
  await assert.rejects(linkWithCredential(user, google));

  // Nor can it shut someone out by taking their address.
  await auth.updateUser(uid, { email, emailVerified: true });
  assert.notEqual((await byCode(email)).uid, uid);
});
