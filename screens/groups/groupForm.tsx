import { Controller, type Control } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Column } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { groupDetails } from '@/lib/groups/commands';
import { GROUP_TYPE_LABELS, GROUP_TYPES, type Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';

const TYPES = GROUP_TYPES.map((value) => ({
  value,
  label: GROUP_TYPE_LABELS[value],
}));

type Details = Pick<Group, 'name' | 'type'>;

type GroupFieldsProps = {
  control: Control<Details, unknown, Details>;
  onSubmit(): void;
};

export function GroupFields({ control, onSubmit }: GroupFieldsProps) {
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Group name"
        placeholder="Friday lunch crew"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      <Column gap="xs">
        <Text variant="label" color="muted" aria-hidden>
          Type of group
        </Text>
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
      </Column>
    </>
  );
}

type RenameGroupSheetProps = { group: WithId<Group>; onClose(): void };

export function RenameGroupSheet({ group, onClose }: RenameGroupSheetProps) {
  const edit = useCommand('editGroup', { inline: true });
  const { control, handleSubmit, formState } = useCheckedForm(groupDetails, {
    name: group.name,
    type: group.type,
  });
  const submit = handleSubmit(async (details) => {
    if ((await edit.run({ groupId: group.id, ...details })).ok) onClose();
  });
  return (
    <FormSheet
      title="Rename group"
      dirty={formState.isDirty}
      busy={edit.busy}
      problem={edit.problem}
      doneLabel="Save"
      onDone={submit}
      onClose={onClose}
    >
      <GroupFields control={control} onSubmit={submit} />
    </FormSheet>
  );
}
