// A stack for the tests or benchmarks that forked it. It lives for as long as they stay connected.
import './noMetadata';
import { once } from 'node:events';
import { exitOnFailure } from '@/scripts/exitOnFailure';
import { startStack } from './startStack';

async function main() {
  const emulators = await startStack({ prebuilt: true });
  if (process.connected) {
    process.send?.('ready');
    await once(process, 'disconnect');
  }
  await emulators.stop();
  process.exit(0);
}

main().catch(exitOnFailure);
