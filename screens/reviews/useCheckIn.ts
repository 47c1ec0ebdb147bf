import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PlanKey } from '@/lib/plans/plan';
import { backend } from '@/services/backend';
import { sendCommand } from '@/services/commands';
import { describeError } from '@/utils/describeError';
import { toastDone } from '@/utils/toasts';

export function useCheckIn(key: PlanKey) {
  const [denied, setDenied] = useState<boolean>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  // Looked at again on each return, as from the phone's settings.
  useEffect(() => {
    const look = () => void backend().locator.isDenied().then(setDenied);
    look();
    const watching = AppState.addEventListener('change', look);
    return () => watching.remove();
  }, []);

  async function checkIn() {
    setBusy(true);
    setProblem(null);
    try {
      const position = await backend().locator.locate();
      if (!position) return setDenied(true);
      await sendCommand('checkIn', { ...key, ...position });
      toastDone('You are checked in.');
    } catch (error) {
      setProblem(describeError(error));
    } finally {
      setBusy(false);
    }
  }

  return { checkIn, denied, busy, problem };
}
