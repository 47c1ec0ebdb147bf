import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Splash } from '@/components/Logo';
import { StatePanel } from '@/components/StatePanel';
import { useSession } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { keepPass } from '@/services/keepPass';
import { heldPass, signInReason } from '@/services/pass';
import { describeError } from '@/utils/describeError';

/** Holds back an account's screens until it has the seats that this device held as a guest. */
export function PassGate({ children }: { children: ReactNode }) {
  const account = useSession();
  const pass = useSignal(heldPass);
  const [later, setLater] = useState(false);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['keepPass'],
    async queryFn() {
      signInReason.set(null);
      if (pass) await keepPass(account, pass.key);
      return true;
    },
    enabled: !!pass,
    // `sendCommand` does its own retrying and connection check.
    retry: false,
    networkMode: 'always',
  });
  if (pass === null || later) return children;
  if (!error || isFetching) return <Splash />;
  return (
    <CenteredScreen>
      <StatePanel
        icon="cloud-off"
        title="Your guest seats have not moved yet"
        message={`${describeError(error)} They are kept on this device meanwhile.`}
      >
        <Button label="Try again" onPress={refetch} />
        <Button kind="link" label="Later" onPress={() => setLater(true)} />
      </StatePanel>
    </CenteredScreen>
  );
}
