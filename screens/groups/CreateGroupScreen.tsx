import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { groupDetails } from '@/lib/groups/commands';
import type { ScreenProps } from '../routes';
import { GroupFields } from './groupForm';

export function CreateGroupScreen({
  navigation,
  route,
}: ScreenProps<'CreateGroup'>) {
  const place = route.params;
  const create = useCommand('createGroup', { inline: true });
  const { control, handleSubmit } = useCheckedForm(groupDetails, {
    name: '',
    type: 'friends',
  });
  const submit = handleSubmit(async (details) => {
    const outcome = await create.run(details);
    if (!outcome.ok) return;
    if (place?.restaurantId ?? place?.placeName)
      navigation.replace('NewPlan', { ...outcome.reply, ...place });
    else navigation.replace('Group', outcome.reply);
  });
  return (
    <Screen
      title="New group"
      footer={
        <Button label="Create group" busy={create.busy} onPress={submit} />
      }
    >
      <GroupFields control={control} onSubmit={submit} />
      <Text variant="secondary" color="muted">
        You will be its organizer, and get a link and a code to invite the
        others with.
      </Text>
      {create.problem && <Banner tone="red" message={create.problem} />}
    </Screen>
  );
}
