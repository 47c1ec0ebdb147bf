import { useEffect } from 'react';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useIsGuest, useSession } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { LockGate } from '@/screens/account/LockGate';
import { ProfileGate } from '@/screens/account/ProfileGate';
import { PassGate } from '@/screens/guests/PassGate';
import { SignInOverlay } from '@/screens/guests/SignInOffer';
import { usePushNotices } from '@/screens/notices/usePushNotices';
import { CalendarSync } from '@/screens/outings/useCalendar';
import { keepAppOffline } from '@/services/offlineShell';
import { toastProblem } from '@/utils/toasts';
import { AppFrame } from './AppFrame';
import { Navigator } from './Navigator';

function WithProfile() {
  usePushNotices();
  return <Navigator />;
}

/** What the queue has to say, whichever screen is open. */
function QueueToasts() {
  const { queue } = useSession();
  useEffect(
    () => queue.subscribe(({ problem }) => problem && toastProblem(problem)),
    [queue],
  );
  const { inMemoryOnly, waiting } = useSignal(queue.state);
  const atRisk = useIsSlow(inMemoryOnly && waiting.length > 0);
  useEffect(() => {
    if (atRisk)
      toastProblem(
        'This device cannot save your change. Keep Salusalo open until it is sent.',
      );
  }, [atRisk]);
  return null;
}

export function SignedIn() {
  const isGuest = useIsGuest();
  useEffect(() => keepAppOffline(), []);
  return (
    <LockGate>
      <AppFrame>
        <QueueToasts />
        {isGuest ? (
          <>
            <Navigator />
            <SignInOverlay />
            <CalendarSync />
          </>
        ) : (
          <ProfileGate>
            <PassGate>
              <WithProfile />
              <CalendarSync />
            </PassGate>
          </ProfileGate>
        )}
      </AppFrame>
    </LockGate>
  );
}
