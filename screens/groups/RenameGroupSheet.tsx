import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { groupDetails } from '@/lib/groups/commands';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { GroupFields } from './GroupFields';

type Props = { group: WithId<Group>; onClose(): void };

export function RenameGroupSheet({ group, onClose }: Props) {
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
