import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Server } from '@/functions/core/server';
import { createStore } from '@/functions/core/store';
import { refuse } from '@/lib/refusal';
import { exitOnFailure } from './exitOnFailure';
import { readRawSettings } from './settings';

export type Operator = Pick<Server, 'store' | 'clock'> & { app: App };

/** Runs an operator's command on the project named in `.env`. A refusal prints as one sentence. */
export async function operate(
  work: (operator: Operator, args: string[]) => Promise<void>,
) {
  try {
    const projectId =
      readRawSettings().PROJECT_ID ??
      refuse(
        'failed-precondition',
        'Set SALUSALO_PROJECT_ID in .env, or reach the emulators with: npm run local -- COMMAND …',
      );
    const app = initializeApp({ projectId });
    // npm moves to the project's root, but paths were typed elsewhere.
    process.chdir(process.env.INIT_CWD ?? '.');
    await work(
      { app, store: createStore(getFirestore(app)), clock: Date },
      process.argv.slice(2),
    );
    await deleteApp(app);
  } catch (error) {
    exitOnFailure(error);
  }
}
