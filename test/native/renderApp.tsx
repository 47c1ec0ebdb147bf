import { configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { accountCode } from '@/app/accountCode';
import { App } from '@/app/App';
import * as behindSignIn from '@/app/behindSignIn';
import { collectionOf, stampsOf } from '@/lib/refs';
import { installBackend } from '@/services/backend';
import { sendCommand } from '@/services/commands';
import { online } from '@/services/connection';
import { openAccountData } from '@/services/data/accountData';
import { covers, locate } from '@/services/data/overlay';
import { beginLaunch } from '@/services/launch';
import { openedLink } from '@/services/openedLink';
import { session } from '@/services/session';
import { storage } from '@/services/storage';

// The first render loads React Native, which takes seconds.
configure({ asyncUtilTimeout: 180_000 });

const MATCHERS = {
  '==': (held, wanted) => held === wanted,
  '>': (held, wanted) => held > wanted,
  '>=': (held, wanted) => held >= wanted,
  in: (held, wanted) => wanted.includes(held),
  'array-contains': (held, wanted) => held.includes(wanted),
};

function contentsOf(documents, ref) {
  const all = Object.entries(documents)
    .filter(([path]) => covers(ref, path))
    .map(([path, data]) => ({
      // As the server and the queue would have stored it.
      ...(collectionOf(path) === 'plans' && {
        memberIds: documents[`groups/${data.groupId}`]?.memberIds ?? [],
      }),
      ...stampsOf(path),
      ...data,
      ...locate(ref, path),
    }));
  if (ref.kind === 'doc') return all[0] ?? null;
  return all.filter((data) =>
    (ref.where ?? []).every(([field, op, wanted]) =>
      MATCHERS[op](data[field], wanted),
    ),
  );
}

/**
 * The whole native app, opened at `path` as `uid` (null is signed out), over
 * fixed documents keyed by their paths. `gateways` replaces parts of the backend.
 */
export function renderApp({
  uid = 'ana',
  path = '',
  documents = {},
  gateways = {},
} = {}) {
  const held = {
    'users/ana': { displayName: 'Ana', createdAt: 1, at: 1 },
    ...documents,
  };
  installBackend({
    config: {
      publicUrl: 'https://salusalo.example',
      contactEmail: 'hello@salusalo.example',
      google: { webClientId: 'web', iosClientId: 'ios' },
      hasMapsKey: true,
    },
    auth: {
      currentUser: uid && { uid, providerData: [] },
      signOut: async () => session.set(null),
    },
    clock: Date,
    locator: { isDenied: async () => false, locate: async () => null },
    biometrics: { isAvailable: async () => true, check: async () => true },
    ...gateways,
  });
  const database = {
    listen(ref, onData) {
      void Promise.resolve().then(() => onData(contentsOf(held, ref)));
      return () => {};
    },
    merge: async () => {},
    reconnect() {},
    close() {},
  };
  session.set(
    uid && {
      ...openAccountData({
        uid,
        database,
        storage,
        launch: beginLaunch(),
        online,
        now: Date.now,
        sendCommand: ({ name, input, id }) => sendCommand(name, input, id),
      }),
      email: `${uid}@example.com`,
    },
  );
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(`https://salusalo.example${path}`);
  accountCode.set(behindSignIn);
  return render(<App />);
}

afterEach(() => {
  session.get()?.close();
  openedLink.set(null);
  return storage.clear();
});
