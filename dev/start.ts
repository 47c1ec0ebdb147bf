import './stack/noMetadata';
import { refuse } from '@/lib/refusal';
import { exitOnFailure } from '@/scripts/exitOnFailure';
import { runSweep } from './stack/clock';
import { emulatorLog } from './stack/emulators';
import { appUrl, tryOutUrl } from './stack/place';
import { newestSave, saveData } from './stack/savedData';
import { startStack } from './stack/startStack';

const SWEEP_EVERY_MS = 20_000;
const SAVE_EVERY_MS = 30_000;

const warn = (error: Error) => console.error(error.message);

async function main() {
  console.log(
    'Starting Salusalo. The first start builds the app, which takes a few minutes…',
  );
  const emulators = await startStack({
    save: newestSave(),
    keepsData: true,
    print: console.log,
  });
  const timers = [
    setInterval(() => runSweep().catch(warn), SWEEP_EVERY_MS),
    setInterval(() => saveData().catch(warn), SAVE_EVERY_MS),
  ];

  let stopping = false;
  async function stop() {
    if (stopping) return;
    stopping = true;
    timers.forEach(clearInterval);
    console.log('\nSaving and stopping…');
    await saveData().catch(warn);
    await emulators.stop();
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, stop);

  console.log(`
Salusalo is running.

  Try-out page  ${tryOutUrl}   Start here: three phones, with samples
  App alone     ${appUrl}

Sign-in codes and other mail appear here and on the try-out page. Ctrl-C stops.`);

  await emulators.exited;
  if (!stopping)
    refuse('unavailable', `The emulators stopped: see ${emulatorLog}.`);
  process.exit(0);
}

main().catch(exitOnFailure);
