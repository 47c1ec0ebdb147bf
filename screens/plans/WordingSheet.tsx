import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { wordingFields } from '@/lib/plans/commands';
import { keyOfPlan } from '@/lib/plans/plan';
import type { PlanView } from './planView';

export const NOTE_FIELD = {
  label: 'Note (optional)',
  placeholder: 'Tower 2, 14F, bring drinks',
  multiline: true,
  style: { minHeight: 72 },
};

type Props = Pick<PlanView, 'plan'> & { onClose(): void };

export function WordingSheet({ plan, onClose }: Props) {
  const { run, busy, problem } = useCommand('rewordPlan', { inline: true });
  const { control, handleChanges, formState } = useCheckedForm(wordingFields, {
    title: plan.title,
    note: plan.note ?? '',
  });
  const save = handleChanges(async (changes) => {
    const isSame = Object.keys(changes).length === 0;
    if (isSame || (await run({ ...keyOfPlan(plan), ...changes })).ok) onClose();
  });
  return (
    <FormSheet
      title="Title and note"
      dirty={formState.isDirty}
      busy={busy}
      problem={problem}
      doneLabel="Save"
      onDone={save}
      onClose={onClose}
    >
      <FormField control={control} name="title" label="Title" />
      <FormField
        control={control}
        name="note"
        hint={
          plan.open && plan.decision
            ? 'Everyone is told of a new note.'
            : undefined
        }
        {...NOTE_FIELD}
      />
    </FormSheet>
  );
}
