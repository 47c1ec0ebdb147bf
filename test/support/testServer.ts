import '@/dev/stack/noMetadata';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createEmulatedServer, localGateways } from '@/dev/stack/localServer';
import { fromManila } from '@/lib/time';

/**
 * The server on an empty emulator project of its own, with a clock to move and a
 * record of what it sent. No trigger fires here: call `sweep(server)` instead.
 */
export function createTestServer(t, gateways = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  t.after(() => deleteApp(app));

  let now = fromManila('2027-02-01T09:00');
  const mails = [];
  const pushes = [];
  const server = createEmulatedServer(app, {
    settings: localGateways.settings,
    clock: { now: () => now },
    mail: { send: async (mail) => void mails.push(mail) },
    push: {
      send: async (userId, title, body) =>
        void pushes.push({ userId, title, body }),
    },
    ...gateways,
  });
  return {
    ...server,
    projectId,
    app,
    mails,
    pushes,
    advance: (ms) => (now += ms),
  };
}
