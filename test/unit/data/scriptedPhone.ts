import { setImmediate as settle } from 'node:timers/promises';
import { docRef, queryRef } from '@/lib/refs';
import { createSignal } from '@/lib/signal';
import { openAccountData } from '@/services/data/accountData';
import { beginLaunch } from '@/services/launch';
import { createMemoryStorage } from '../../support/memoryStorage';

export const BALLOTS = queryRef('plans/p/ballots');
export const MINE = docRef('plans/p/ballots/ana');
export const BENS = { id: 'ben', votes: { a: true }, at: 1 };
export const DENIED = { code: 'permission-denied' };
export const CLOSED = 'Voting closed.';

/** One device, whose timers the test moves and whose server's every answer it gives. */
export function scriptedDevice(t, storage = createMemoryStorage()) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1_000_000 });
  const { mock } = t.mock.method(console, 'error', () => {});
  const logged = () => mock.calls.map((call) => call.arguments).join();

  async function pass(ms = 0) {
    await settle();
    t.mock.timers.tick(ms);
    await settle();
  }

  function launch({ uid = 'ana', held = null, ...parts } = {}) {
    const listeners = [];
    const sent = [];
    const online = createSignal(true);
    const expect = (request) =>
      new Promise((accept, reject) =>
        sent.push({ ...request, accept, reject }),
      );
    const database = {
      listen(ref, send, fail) {
        listeners.push({ ref, send, fail });
        return () => {};
      },
      merge: (path, fields) => expect({ path, fields }),
      read: async () => held,
      reconnect: t.mock.fn(),
      close() {},
    };
    const data = openAccountData({
      uid,
      database,
      sendCommand: expect,
      storage,
      launch: beginLaunch(),
      online,
      now: Date.now,
      ...parts,
    });
    t.after(data.close);
    data.reads.watch(BALLOTS, () => {});
    return {
      ...data,
      listeners,
      sent,
      online,
      reconnects: () => database.reconnect.mock.callCount(),
      vote: (votes) => data.write(MINE, { votes }, CLOSED),
      myVotes: () =>
        data.reads.state(BALLOTS).data?.find(({ id }) => id === 'ana')?.votes,
      problems: () => data.queue.state.get().failed.map((each) => each.problem),
      /** Starts a read, and answers it. */
      read(ref, contents) {
        data.reads.watch(ref, () => {});
        listeners.at(-1).send(contents);
      },
    };
  }

  /** Launched, with Ben's ballot read and saved. */
  async function open(options) {
    const phone = launch(options);
    phone.listeners[0].send([BENS]);
    await pass(1000);
    return phone;
  }

  return { storage, logged, pass, launch, open };
}
