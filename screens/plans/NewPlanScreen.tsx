import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import { COMMANDS } from '@/lib/commands';
import type { ScreenProps } from '../routes';

export function NewPlanScreen({ navigation, route }: ScreenProps<'NewPlan'>) {
  const { groupId } = route.params;
  const create = useCommand('createPlan');
  const { control, handleSubmit } = useCheckedForm(COMMANDS.createPlan.input, {
    groupId,
    title: '',
  });
  const submit = handleSubmit(async (plan) => {
    const outcome = await create.run(plan);
    if (outcome.ok) navigation.replace('Plan', { groupId, ...outcome.reply });
  });
  return (
    <Screen
      title="New plan"
      footer={
        <Button label="Create plan" busy={create.busy} onPress={submit} />
      }
    >
      <FormField control={control} name="title" label="Title" />
    </Screen>
  );
}
