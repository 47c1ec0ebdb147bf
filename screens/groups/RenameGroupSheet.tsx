import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { groupDetails } from '@/lib/groups/commands';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { GroupFields } from './GroupFields';

type Props = { group: WithId<Group>; onClose(): void };

export function RenameGroupSheet({ group, onClose }: Props) {
  const edit = useCommand('editGroup', { inline: true });
  const { control, handleSubmit } = useCheckedForm(groupDetails, {
    name: group.name,
    type: group.type,
  });
  const submit = handleSubmit(async (details) => {
    if ((await edit.run({ groupId: group.id, ...details })).ok) onClose();
  });
  return (
    <Sheet
      title="Rename group"
      onClose={onClose}
      footer={<Button label="Save" busy={edit.busy} onPress={submit} />}
    >
      <GroupFields control={control} onSubmit={submit} />
      {edit.problem && <Banner tone="red" message={edit.problem} />}
    </Sheet>
  );
}
