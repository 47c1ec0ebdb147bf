import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createSignal } from '@/lib/signal';
import { backend } from './backend';

export const online = createSignal(true);

/** Tells Firestore too, so that it reconnects at once instead of after a back-off. */
export function watchConnection(): void {
  const { network, firestore } = backend();
  network.watch((connected) => {
    if (connected === online.get()) return;
    online.set(connected);
    void (connected ? enableNetwork(firestore) : disableNetwork(firestore));
  });
}
