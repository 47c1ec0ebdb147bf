import { useEffect } from 'react';
import { useSession } from '@/hooks/useSession';
import { LockGate } from '@/screens/account/LockGate';
import { ProfileGate } from '@/screens/account/ProfileGate';
import { usePushNotices } from '@/screens/notices/usePushNotices';
import { useAnswerReports } from '@/screens/plans/useAnswerReports';
import { keepAppOffline } from '@/services/offlineShell';
import { toastProblem } from '@/utils/toasts';
import { Navigator } from './Navigator';
import { Stage } from './Stage';

function WithProfile() {
  usePushNotices();
  useAnswerReports();
  return <Navigator />;
}

export function SignedIn() {
  const { queue } = useSession();
  useEffect(
    () => queue.subscribe(({ problem }) => problem && toastProblem(problem)),
    [queue],
  );
  useEffect(() => keepAppOffline(), []);
  return (
    <LockGate>
      <Stage>
        <ProfileGate>
          <WithProfile />
        </ProfileGate>
      </Stage>
    </LockGate>
  );
}
