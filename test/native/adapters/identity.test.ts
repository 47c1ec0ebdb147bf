import { createHash, randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { UNPROVED_ADDRESS } from '@/lib/account/claims';
import { installBackend } from '@/services/backend';
import { sendCommand } from '@/services/commands';
import { suggestedName } from '@/services/signIn';
import { hang, ios, loadOver, nativeError, outcomeOf } from './standIns';

jest.unmock('@react-native-google-signin/google-signin');
jest.mock('@/lib/log');
jest.mock('@/services/commands', () => ({ sendCommand: jest.fn() }));

describe('Face ID', () => {
  const keychain = new Map();
  const ExpoSecureStore = {
    getValueWithKeySync: jest.fn((key) => keychain.get(key) ?? null),
    setValueWithKeyAsync: jest.fn(async (value, key) =>
      keychain.set(key, value),
    ),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  };
  const prompt = jest.fn(async () => ({ success: true }));
  // LocalAuthenticationModule.kt turns a second prompt away until the first has answered.
  let isAuthenticating = false;
  const ExpoLocalAuthentication = {
    async authenticateAsync() {
      if (isAuthenticating) return { success: false, error: 'app_cancel' };
      isAuthenticating = !ios;
      return prompt().finally(() => (isAuthenticating = false));
    },
    ...(!ios && { cancelAuthenticate: async () => (isAuthenticating = false) }),
  };
  const { deviceBiometrics } = loadOver(
    { ExpoLocalAuthentication, ExpoSecureStore },
    '@/services/deviceLock',
  );
  const launch = () => loadOver({}, '@/services/lock').createLock('ana');

  beforeEach(() => {
    keychain.clear();
    installBackend({ biometrics: deviceBiometrics });
  });

  test('a check that is refused, fails or hangs leaves the lock on, and the next tap prompts again', async () => {
    await launch().turn(true);
    const lock = launch();
    prompt
      .mockResolvedValueOnce({ success: false, error: 'user_cancel' })
      .mockRejectedValueOnce(nativeError('ERR_MISSING_ACTIVITY'))
      .mockImplementationOnce(hang);
    for (let tap = 0; tap < 3; tap++) await outcomeOf(lock.unlock());
    expect(lock.state.get()).toBe('locked');
    expect(await outcomeOf(lock.unlock())).toBe(true);
    expect(lock.state.get()).toBe('open');
  });

  test('a setting that cannot be saved stays off, and one that cannot be read locks', async () => {
    const lock = launch();
    const failure = nativeError('ERR_KEY_CHAIN');
    ExpoSecureStore.setValueWithKeyAsync.mockRejectedValueOnce(failure);
    expect(await outcomeOf(lock.turn(true))).toMatch(/Try again/);
    expect([lock.state.get(), launch().state.get()]).toEqual(['off', 'off']);

    ExpoSecureStore.getValueWithKeySync.mockImplementationOnce(() => {
      throw failure;
    });
    expect(launch().state.get()).toBe('locked');
  });
});

describe('Apple and Google', () => {
  const auth = initializeAuth(initializeApp({ apiKey: 'key' }), {
    persistence: inMemoryPersistence,
  });
  const answer = (body, ok = true) => ({ ok, json: async () => body });
  const ANA = { localId: 'ana', email: 'ana@example.com' };
  const signInWithIdp = jest.fn(async () =>
    answer({ ...ANA, idToken: 'id', refreshToken: 'r', expiresIn: '3600' }),
  );
  const providerUserInfo = [{ providerId: 'apple.com', rawId: 'apple-ana' }];
  // Auth's REST API, under the real SDK.
  globalThis.fetch = async (url, { body }) =>
    url.includes('signInWithIdp')
      ? signInWithIdp(new URLSearchParams(JSON.parse(body).postBody))
      : answer({ users: [{ ...ANA, providerUserInfo }] });

  const sha256 = (text) => createHash('sha256').update(text).digest('hex');
  const appleSheet = jest.fn(async () => ({
    user: 'apple-ana',
    identityToken: 'from-Apple',
    authorizationCode: 'code',
    fullName: { givenName: 'Ana', familyName: 'Cruz' },
  }));
  const { signInWithApple } = loadOver(
    {
      ExpoAppleAuthentication: {
        requestAsync: appleSheet,
        formatFullName: (name) => `${name.givenName} ${name.familyName}`,
      },
      ExpoCrypto: {
        randomUUID,
        digestStringAsync: async (_algorithm, text) => sha256(text),
      },
    },
    '@/services/signInApple',
  );
  const RNGoogleSignin = {
    getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
    configure: async () => {},
    playServicesAvailable: jest.fn(async () => true),
    signIn: jest.fn(async () => ({ idToken: 'from-Google' })),
    signOut: jest.fn(async () => null),
  };
  const { signInWithGoogle } = loadOver(
    { RNGoogleSignin },
    '@/services/signInGoogle',
  );

  beforeEach(() => {
    installBackend({ auth, config: { google: { webClientId: 'web' } } });
    return outcomeOf(auth.signOut());
  });

  describe.each([
    ['Apple', signInWithApple, appleSheet, 'ERR_REQUEST_CANCELED'],
    ['Google', signInWithGoogle, RNGoogleSignin.signIn, '12501'],
  ])('%s', (provider, signIn, sheet, cancelled) => {
    const UNREACHED = `We could not reach ${provider}. Check your connection, or use an emailed code.`;

    test('backing out says nothing, a failure offers the emailed code, and a hang blocks no later try', async () => {
      sheet.mockRejectedValueOnce(nativeError(cancelled));
      expect(await outcomeOf(signIn())).toBeUndefined();
      sheet.mockRejectedValueOnce(nativeError('ERR_REQUEST_FAILED'));
      expect(await outcomeOf(signIn())).toBe(UNREACHED);
      sheet.mockImplementationOnce(hang);
      await outcomeOf(signIn());
      expect(auth.currentUser).toBeNull();

      expect(await outcomeOf(signIn())).toBeUndefined();
      expect(auth.currentUser.email).toBe(ANA.email);
      const [[sent]] = signInWithIdp.mock.calls;
      expect(sent.get('id_token')).toBe(`from-${provider}`);
    });

    test('Auth hanging or refusing ends in a sentence', async () => {
      signInWithIdp.mockImplementationOnce(hang);
      expect(await outcomeOf(signIn())).toBe(UNREACHED);
      const message = `BLOCKING_FUNCTION_ERROR_RESPONSE : ${UNPROVED_ADDRESS}`;
      signInWithIdp.mockResolvedValueOnce(
        answer({ error: { message } }, false),
      );
      expect(await outcomeOf(signIn())).toBe(UNPROVED_ADDRESS);
      expect(auth.currentUser).toBeNull();
    });
  });

  test('Apple gets the hash of the nonce that Auth gets, and its name is offered even with our server down', async () => {
    sendCommand.mockRejectedValueOnce(new Error('Down'));
    expect(await outcomeOf(signInWithApple())).toBeUndefined();
    const [[sent]] = signInWithIdp.mock.calls;
    expect(appleSheet.mock.lastCall[0].nonce).toBe(sha256(sent.get('nonce')));
    expect(sendCommand).toHaveBeenCalledWith('keepAppleToken', {
      authorizationCode: 'code',
    });
    expect(suggestedName()).toBe('Ana Cruz');
  });

  test('a phone with no Apple Account, or no Play services, is told so', async () => {
    if (ios)
      appleSheet.mockRejectedValueOnce(nativeError('ERR_REQUEST_UNKNOWN'));
    else
      RNGoogleSignin.playServicesAvailable.mockRejectedValueOnce(
        nativeError('PLAY_SERVICES_NOT_AVAILABLE'),
      );
    expect(
      await outcomeOf(ios ? signInWithApple() : signInWithGoogle()),
    ).toMatch(ios ? /Apple Account in Settings/ : /needs Google Play services/);
  });

  test('Google’s own session is ended, and sign-in does not wait for that', async () => {
    RNGoogleSignin.signOut.mockImplementationOnce(hang);
    expect(await outcomeOf(signInWithGoogle())).toBeUndefined();
    expect(RNGoogleSignin.signOut).toHaveBeenCalled();
    expect(auth.currentUser.uid).toBe('ana');
  });
});
