import { useState } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useCommand } from '@/hooks/useCommand';
import type { ScreenProps } from '../routes';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const join = useCommand('joinGroup');
  const [code, setCode] = useState('');
  const token = route.params?.token;
  async function submit() {
    const outcome = await join.run({ invite: token ?? code.toUpperCase() });
    if (outcome.ok) navigation.replace('Group', outcome.reply);
  }
  return (
    <Screen
      title="Join a group"
      footer={<Button label="Join group" busy={join.busy} onPress={submit} />}
    >
      {token ? (
        <Text>You have been invited to a group.</Text>
      ) : (
        <TextField label="Invite code" value={code} onChangeText={setCode} />
      )}
    </Screen>
  );
}
