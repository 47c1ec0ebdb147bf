import uuid from 'react-native-uuid';
import type { PushMessage } from '@/lib/gateways';
import type { AppGateways } from '@/services/backend';
import { online } from '@/services/connection';
import { skew } from '@/services/serverClock';
import { session } from '@/services/session';
import { storage } from '@/services/storage';
import { tryOutUrl } from './addresses';

const POLL_MS = 2000;

function poll<T>(path: string, onAnswer: (answer: T) => void): () => void {
  // A poll that fails, as while the stack restarts, is made good by the next.
  const ask = () =>
    online.get() &&
    fetch(tryOutUrl + path)
      .then((response) => response.json())
      .then(onAnswer, () => {});
  void ask();
  const timer = setInterval(ask, POLL_MS);
  return () => clearInterval(timer);
}

/** A real server's clock never jumps, so the app would not notice when this one is moved. */
export function followLocalClock(): void {
  let wasMoved = false;
  poll<number>('/clock', (offset) => {
    wasMoved ||= offset !== 0;
    if (wasMoved && skew.get() !== offset) skew.set(offset);
  });
}

const TOKEN_KEY = 'local-push-token';

export function createLocalPush(): AppGateways['push'] {
  return {
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? `local:${uuid.v4()}`;
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    onReceive(handler) {
      let seen: number | undefined;
      return poll<PushMessage[]>(
        `/pushes?userId=${session.get()?.uid}`,
        (pushes) => {
          pushes.slice(seen ?? pushes.length).forEach((push) => handler(push));
          seen = pushes.length;
        },
      );
    },
  };
}
