import { useMemo } from 'react';
import { savedValue } from '@/services/savedValue';
import { useSession } from './useSession';
import { useSignal } from './useSignal';

/** One screen's state, such as a draft, kept for this account. Undefined while it loads. */
export function useSavedState<T>(name: string) {
  const { uid } = useSession();
  const saved = useMemo(() => savedValue<T>(`${uid}:${name}`), [uid, name]);
  return [useSignal(saved), saved.set] as const;
}
