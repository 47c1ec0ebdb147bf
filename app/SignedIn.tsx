import { useEffect } from 'react';
import { useSession } from '@/hooks/useSession';
import { ProfileGate } from '@/screens/account/ProfileGate';
import { keepAppOffline } from '@/services/offlineShell';
import { toastProblem } from '@/utils/toasts';
import { Navigator } from './Navigator';
import { Stage } from './Stage';

export function SignedIn() {
  const { outbox } = useSession();
  useEffect(
    () => outbox.subscribe(({ problem }) => problem && toastProblem(problem)),
    [outbox],
  );
  useEffect(() => keepAppOffline(), []);
  return (
    <Stage>
      <ProfileGate>
        <Navigator />
      </ProfileGate>
    </Stage>
  );
}
