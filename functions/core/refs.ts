import { docRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';

export const requestDoc = <Result>(uid: string, requestKey: string) =>
  docRef<{ result: Result; expiresAt: Date }>(
    `users/${uid}/requests/${requestKey}`,
  );

export const counterDoc = (hashedKey: string) =>
  docRef<{ uses: Instant[]; expiresAt: Date }>(`counters/${hashedKey}`);
