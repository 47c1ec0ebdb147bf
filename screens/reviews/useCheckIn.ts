import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import type { PlanKey } from '@/lib/plans/plan';
import { backend } from '@/services/backend';
import { sendCommand } from '@/services/commands';
import { toastDone } from '@/utils/toasts';

export function useCheckIn(key: PlanKey) {
  const [denied, setDenied] = useState<boolean>();
  const { run, busy, problem } = useAttempt();

  // Looked at again on each return, as from the phone's settings.
  useEffect(() => {
    const look = () => void backend().locator.isDenied().then(setDenied);
    look();
    const watching = AppState.addEventListener('change', look);
    return () => watching.remove();
  }, []);

  const checkIn = () =>
    run(async () => {
      const position = await backend().locator.locate();
      if (!position) return setDenied(true);
      await sendCommand('checkIn', { ...key, ...position });
      toastDone('You are checked in.');
    });

  return { checkIn, denied, busy, problem };
}
