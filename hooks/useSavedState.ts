import type { Schema } from '@/services/data/storedJson';
import { savedValue, type SavedValue } from '@/services/savedValue';
import type { Session } from '@/services/session';
import { useSession } from './useSession';
import { useSignal } from './useSignal';

const opened = new WeakMap<Session, Map<string, SavedValue<unknown>>>();

function valueOf<T>(session: Session, name: string, schema: Schema<T>) {
  const values = opened.get(session) ?? new Map();
  const value: SavedValue<T> =
    values.get(name) ?? savedValue(`${session.uid}:${name}`, schema);
  opened.set(session, values.set(name, value));
  return value;
}

/**
 * State, such as a draft, kept on the device for this account and shared by all
 * who use its name. Undefined while it loads.
 */
export function useSavedState<T>(name: string, schema: Schema<T>) {
  const saved = valueOf(useSession(), name, schema);
  return [useSignal(saved), saved.set] as const;
}
