import { createSignal } from '@/lib/signal';
import { backend } from './backend';

export const online = createSignal(true);

export function watchConnection(): void {
  backend().network.watch(online.set);
}
