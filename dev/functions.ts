import './stack/noMetadata';
import { existsSync } from 'node:fs';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import type { Server } from '@/functions/core/server';
import { createFunctions } from '@/functions/createFunctions';
import { localServer } from './stack/localServer';
import { meterStore } from './stack/meter';
import { sweepAndLookAhead } from './stack/nextDue';
import { firestoreUrl, seedFile } from './stack/place';
import { keepRequestsBehindTheirNames } from './stack/quirks';

keepRequestsBehindTheirNames();

const usage = { reads: 0, writes: 0 };
let metered: Server | undefined;

module.exports = {
  ...createFunctions(
    () =>
      (metered ??= {
        ...localServer(),
        store: meterStore(localServer().store, usage),
      }),
  ),
  // The emulator never fires a schedule, so the local runner calls this instead.
  sweep: onRequest(async (_request, response) => {
    response.end(String(await sweepAndLookAhead(localServer())));
  }),
  // For `resetStack`. Functions run one at a time, so this cuts no late trigger's transaction short.
  wipe: onRequest(async (_request, response) => {
    if (!existsSync(seedFile)) return void response.sendStatus(403);
    const { status } = await fetch(`${firestoreUrl}/reset`, { method: 'POST' });
    // Search's index belongs to the store, and goes with it.
    metered = undefined;
    response.sendStatus(status);
  }),
  // For the benchmarks: the baseline of a call, and the price of a dinner.
  bareWrite: onRequest(async (_request, response) => {
    await getFirestore(localServer().auth.app)
      .doc('bench/counter')
      .set({ at: Date.now() });
    response.end();
  }),
  usage: onRequest((_request, response) => void response.json(usage)),
};
