import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Splash } from '@/components/Logo';
import { useSession } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { createLock } from '@/services/lock';
import { LockOverlay } from './LockOverlay';
import { LockScreen } from './LockScreen';
import { LockContext } from './useLock';

/** Hides its children while locked. They stay mounted, so unlocking returns to the same place. */
export function LockGate({ children }: { children: ReactNode }) {
  const { uid } = useSession();
  const [lock] = useState(() => createLock(uid));
  const state = useSignal(lock.state);
  const isOn = state !== 'off';
  useEffect(() => (isOn ? lock.guard() : undefined), [isOn, lock]);

  const hidden = state === 'away' || state === 'locked';
  return (
    <LockContext value={lock}>
      <View
        collapsable={false}
        aria-hidden={hidden}
        style={[styles.app, hidden && styles.hidden]}
      >
        {children}
      </View>
      {hidden && (
        <LockOverlay>
          {state === 'locked' ? <LockScreen /> : <Splash />}
        </LockOverlay>
      )}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
