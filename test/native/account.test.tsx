import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, BackHandler, Platform } from 'react-native';
import { MINUTE } from '@/lib/time';
import {
  deviceBiometrics,
  readLockSetting,
  saveLockSetting,
} from '@/services/deviceLock';
import { toastNotice } from '@/utils/toasts';
import { renderApp } from './renderApp';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-crypto');
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const LOCKED = 'Salusalo is locked';
const ios = Platform.OS === 'ios';

/** Takes over a native event source, and returns its present listeners. */
function listenersOf(source) {
  const listeners = new Set();
  jest.spyOn(source, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appListeners = listenersOf(AppState);
const backListeners = listenersOf(BackHandler);
let skipped = 0;

const become = (state) =>
  act(async () => [...appListeners].forEach((listener) => listener(state)));

async function leaveFor(ms, state = 'background') {
  await become(state);
  skipped += ms;
  await become('active');
}

const faceMatches = (success) =>
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success });

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

const pressLockSwitch = () => press(/lock$/, 'switch');

const openProfile = () =>
  renderApp({
    path: '/profile',
    gateways: {
      biometrics: deviceBiometrics,
      clock: { now: () => Date.now() + skipped },
    },
  });

async function openWithLockOn() {
  openProfile();
  await pressLockSwitch();
  expect(readLockSetting('ana')).toBe(true);
  faceMatches(false);
}

async function coldStartLocked() {
  await saveLockSetting('ana', true);
  faceMatches(false);
  openProfile();
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  await screen.findByText(/^Not unlocked/);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await saveLockSetting('ana', false);
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(true);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
  faceMatches(true);
});

test('acceptance 11: with Face ID on, 6 minutes in the background shows the Lock screen', async () => {
  await openWithLockOn();
  await leaveFor(6 * MINUTE);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText('ana@example.com')).toBeNull();

  await screen.findByText(/^Not unlocked/);
  faceMatches(true);
  await press('Unlock');
  expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  expect(screen.queryByText(LOCKED)).toBeNull();
});

test('a short absence does not lock, nor does a long system prompt', async () => {
  await openWithLockOn();
  await leaveFor(4 * MINUTE);
  await leaveFor(4 * MINUTE);
  await leaveFor(6 * MINUTE, 'inactive');
  expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
});

test('with the lock off, no absence locks', async () => {
  openProfile();
  await screen.findByText('ana@example.com');
  faceMatches(false);
  await leaveFor(60 * MINUTE);
  expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
});

test('a cold start is locked from its first frame, and the passcode is allowed', async () => {
  await coldStartLocked();
  const [[options]] = LocalAuthentication.authenticateAsync.mock.calls;
  expect(options.disableDeviceFallback).toBe(false);
});

test('Sign out on the Lock screen leads to sign-in, and turns the lock off', async () => {
  await coldStartLocked();
  await press('Sign out');
  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
  expect(readLockSetting('ana')).toBe(false);
});

test('sheets, toasts and Back stay behind the lock, and typing survives it', async () => {
  await openWithLockOn();
  await press('Edit name and phone');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Anabel');
  await leaveFor(6 * MINUTE);
  await act(async () => toastNotice('Dinner', 'You owe ₱385.00'));

  const hidden = { includeHiddenElements: true };
  expect(screen.getByText('You owe ₱385.00', hidden)).not.toBeVisible();
  expect(screen.queryByText('You owe ₱385.00')).toBeNull();
  expect(screen.queryByLabelText('Your name')).toBeNull();
  const exit = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  await act(async () => [...backListeners].reverse().some((back) => back()));
  expect(exit).toHaveBeenCalled();

  await screen.findByText(/^Not unlocked/);
  faceMatches(true);
  await press('Unlock');
  expect(await screen.findByDisplayValue('Anabel')).toBeOnTheScreen();
});

test('the app switcher shows nothing while the lock is on, and only its owner turns it off', async () => {
  const [hide, show] = ios
    ? ['enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync']
    : ['preventScreenCaptureAsync', 'allowScreenCaptureAsync'];
  await openWithLockOn();
  expect(ScreenCapture[hide]).toHaveBeenCalledTimes(1);
  await become('background');
  expect(screen.queryByText('ana@example.com')).toBeNull();
  await become('active');

  await pressLockSwitch();
  await screen.findByText(/so the lock is still on/);
  expect(screen.getByRole('switch', { name: /lock$/ })).toBeChecked();
  expect(readLockSetting('ana')).toBe(true);
  expect(ScreenCapture[show]).not.toHaveBeenCalled();
  faceMatches(true);
  await pressLockSwitch();
  expect(readLockSetting('ana')).toBe(false);
  expect(ScreenCapture[show]).toHaveBeenCalledTimes(1);
});

test('the lock cannot be turned on with no face or fingerprint set up', async () => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
  openProfile();
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: /lock$/ })).toBeDisabled(),
  );
});

test.each([
  ['is refused', () => Promise.reject(new Error('Not allowed'))],
  ['hangs', () => new Promise(() => {})],
])(
  'when registering for push %s, the app opens and signs out',
  async (_, register) => {
    const push = { register, onReceive: () => () => {} };
    renderApp({ path: '/profile', gateways: { push } });
    await press('Sign out');
    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
  },
);

test('Google is offered on both platforms, with its failure shown inline', async () => {
  const { GoogleSignin } = jest.requireMock(
    '@react-native-google-signin/google-signin',
  );
  renderApp({ uid: null });
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('missing'));
  await press('Continue with Google');
  await screen.findByText(/needs Google Play services/);

  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await press('Continue with Google');
  await waitFor(() => expect(screen.queryByText(/Play|wrong/)).toBeNull());
});

test('Apple is offered on iOS alone, with its failure shown inline', async () => {
  renderApp({ uid: null });
  await screen.findByText('Email me a code');
  const button = screen.queryByTestId('apple-sign-in');
  expect(!!button).toBe(ios);
  if (!ios) return;
  Apple.signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_FAILED' });
  fireEvent(button, 'buttonPress');
  expect(await screen.findByText(/could not reach Apple/)).toBeOnTheScreen();
});
