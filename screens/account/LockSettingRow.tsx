import { useQuery } from '@tanstack/react-query';
import { SwitchRow } from '@/components/List';
import { useSignal } from '@/hooks/useSignal';
import { backend } from '@/services/backend';
import { toastError, toastProblem } from '@/utils/toasts';
import { LOCK_WORDS, useLock } from './useLock';

export function LockSettingRow() {
  const lock = useLock();
  const isOn = useSignal(lock.state) !== 'off';
  const { data: available } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => backend().biometrics.isAvailable(),
    networkMode: 'always',
  });
  // With Face ID since removed, the passcode can still turn the lock off.
  const unusable = available === false && !isOn;

  async function turn(on: boolean) {
    if (await lock.turn(on)) return;
    toastProblem(
      `Your phone could not check that it is you, so the lock is still ${on ? 'off' : 'on'}. ${LOCK_WORDS.retry}`,
    );
  }

  return (
    <SwitchRow
      icon="lock-outline"
      title={LOCK_WORDS.setting}
      hint={unusable ? LOCK_WORDS.unavailable : LOCK_WORDS.hint}
      value={isOn}
      disabled={unusable}
      onChange={(on) => turn(on).catch(toastError)}
    />
  );
}
