import { z } from 'zod/v3';
import { docRef } from '@/lib/refs';
import { expiry, instant } from '@/lib/stored';

export const requestSchema = z.object({
  result: z.unknown(),
  expiresAt: expiry,
});

export const requestDoc = <Result>(uid: string, requestKey: string) =>
  docRef<z.infer<typeof requestSchema> & { result: Result }>(
    `users/${uid}/requests/${requestKey}`,
  );

export const counterSchema = z.object({
  uses: z.array(instant),
  expiresAt: expiry,
});
type Counter = z.infer<typeof counterSchema>;

export const counterDoc = (hashedKey: string) =>
  docRef<Counter>(`counters/${hashedKey}`);
