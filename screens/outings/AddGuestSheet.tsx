import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Layout';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { COMMANDS } from '@/lib/commands';
import type { Guest } from '@/lib/groups/group';
import type { PlanKey } from '@/lib/plans/plan';

type Props = {
  planKey: PlanKey;
  /** The group's guests who are not on the list yet. */
  remembered: Guest[];
  onClose(): void;
};

export function AddGuestSheet({ planKey, remembered, onClose }: Props) {
  const add = useCommand('addNamedGuest', { inline: true });
  const { control, handleSubmit, formState } = useCheckedForm(
    COMMANDS.addNamedGuest.input,
    { ...planKey, name: '' },
  );
  async function addAndClose(guest: PlanKey & { name: string }) {
    if ((await add.run(guest)).ok) onClose();
  }
  const submit = handleSubmit(addAndClose);
  return (
    <FormSheet
      title="Add someone with no account"
      dirty={formState.isDirty}
      busy={add.busy}
      doneLabel="Add guest"
      onDone={submit}
      onClose={onClose}
    >
      {remembered.length > 0 && (
        <Row wrap>
          {remembered.map(({ id, name }) => (
            <Chip
              key={id}
              icon="add"
              label={name}
              disabled={add.busy}
              onPress={() => addAndClose({ ...planKey, name })}
            />
          ))}
        </Row>
      )}
      <FormField
        control={control}
        name="name"
        label="Their name"
        hint="They count in the party size and on the bill."
        problem={add.problem}
        autoFocus={remembered.length === 0}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
