import { createContext, use } from 'react';
import { isPass } from '@/lib/guests/pass';
import type { Session } from '@/services/session';

export const SessionContext = createContext<Session | null>(null);

/** The signed-in account. Only for screens behind sign-in. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

/** Whether this device holds a pass, and no account. */
export const useIsGuest = () => isPass(useSession().uid);
