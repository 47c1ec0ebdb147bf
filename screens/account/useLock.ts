import { createContext, use } from 'react';
import type { Lock } from '@/services/lock';

export const LockContext = createContext<Lock | null>(null);

export function useLock(): Lock {
  const lock = use(LockContext);
  if (!lock) throw new Error('There is no LockGate above this component.');
  return lock;
}
