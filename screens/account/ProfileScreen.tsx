import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useSession } from '@/hooks/useSession';
import { endSession } from '@/services/session';

export function ProfileScreen() {
  return (
    <Screen tab title="Profile" subtitle={useSession().email}>
      <Button kind="quiet" label="Sign out" onPress={endSession} />
    </Screen>
  );
}
