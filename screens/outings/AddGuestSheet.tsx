import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { COMMANDS } from '@/lib/commands';
import type { PlanKey } from '@/lib/plans/plan';

type Props = { planKey: PlanKey; onClose(): void };

export function AddGuestSheet({ planKey, onClose }: Props) {
  const add = useCommand('addNamedGuest', { inline: true });
  const { control, handleSubmit, formState } = useCheckedForm(
    COMMANDS.addNamedGuest.input,
    { ...planKey, name: '' },
  );
  const submit = handleSubmit(async (guest) => {
    if ((await add.run(guest)).ok) onClose();
  });
  return (
    <FormSheet
      title="Add someone with no account"
      dirty={formState.isDirty}
      busy={add.busy}
      doneLabel="Add guest"
      onDone={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Their name"
        hint="They count in the party size and on the bill."
        problem={add.problem}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
