import { useQuery } from '@tanstack/react-query';
import { SwitchRow } from '@/components/List';
import { useSignal } from '@/hooks/useSignal';
import { backend } from '@/services/backend';
import { toastError } from '@/utils/toasts';
import { LOCK_WORDS } from './lockWords';
import { useLock } from './useLock';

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
  return (
    <SwitchRow
      icon="lock-outline"
      title={LOCK_WORDS.setting}
      hint={unusable ? LOCK_WORDS.unavailable : LOCK_WORDS.hint}
      value={isOn}
      disabled={unusable}
      onChange={(on) => lock.turn(on).catch(toastError)}
    />
  );
}
