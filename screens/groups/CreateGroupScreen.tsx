import { Controller } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { COMMANDS } from '@/lib/commands';
import { GROUP_TYPE_LABELS, GROUP_TYPES } from '@/lib/groups/group';
import type { ScreenProps } from '../routes';

const TYPES = GROUP_TYPES.map((value) => ({
  value,
  label: GROUP_TYPE_LABELS[value],
}));

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>) {
  const create = useCommand('createGroup', { inline: true });
  const { control, handleSubmit } = useCheckedForm(COMMANDS.createGroup.input, {
    name: '',
    type: 'friends',
  });
  const submit = handleSubmit(async (group) => {
    const outcome = await create.run(group);
    if (outcome.ok) navigation.replace('Group', outcome.reply);
  });
  return (
    <Screen
      title="New group"
      footer={
        <Button label="Create group" busy={create.busy} onPress={submit} />
      }
    >
      <FormField
        control={control}
        name="name"
        label="Group name"
        autoFocus
        onSubmitEditing={submit}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Segmented
            label="Type of group"
            choices={TYPES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {create.problem && <Banner tone="red" message={create.problem} />}
    </Screen>
  );
}
