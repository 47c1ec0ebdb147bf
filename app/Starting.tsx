import { reloadAppAsync } from 'expo';
import { Button } from '@/components/Button';
import { CenteredScreen } from '@/components/CenteredScreen';
import { Splash } from '@/components/Logo';
import { StatePanel } from '@/components/StatePanel';
import { useSignal } from '@/hooks/useSignal';
import { arrival, Arrived } from '@/screens/links/Arrived';
import { startFailed } from './accountCode';

/** The splash, or why the app cannot get past it. */
export function Starting() {
  const arrived = useSignal(arrival);
  if (!useSignal(startFailed))
    return arrived ? <Arrived {...arrived} /> : <Splash />;
  return (
    <CenteredScreen>
      <StatePanel
        icon="error-outline"
        title="Salusalo did not finish loading"
        message="It may have just been updated, or your connection dropped. Your votes, RSVPs and claims are safe."
      >
        <Button label="Reload" onPress={() => reloadAppAsync()} />
      </StatePanel>
    </CenteredScreen>
  );
}
