import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { COMMANDS } from '@/lib/commands';
import type { PlanKey } from '@/lib/plans/plan';

type Props = { planKey: PlanKey; onClose(): void };

export function AddGuestSheet({ planKey, onClose }: Props) {
  const add = useCommand('addNamedGuest', { inline: true });
  const { control, handleSubmit } = useCheckedForm(
    COMMANDS.addNamedGuest.input,
    { ...planKey, name: '' },
  );
  const submit = handleSubmit(async (guest) => {
    if ((await add.run(guest)).ok) onClose();
  });
  return (
    <Sheet
      title="Add someone with no account"
      onClose={onClose}
      footer={<Button label="Add guest" busy={add.busy} onPress={submit} />}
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
    </Sheet>
  );
}
