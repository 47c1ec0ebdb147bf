import { Controller, type Control } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { Column } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { GROUP_TYPE_LABELS, GROUP_TYPES, type Group } from '@/lib/groups/group';

const TYPES = GROUP_TYPES.map((value) => ({
  value,
  label: GROUP_TYPE_LABELS[value],
}));

type Details = Pick<Group, 'name' | 'type'>;

type Props = { control: Control<Details, unknown, Details>; onSubmit(): void };

export function GroupFields({ control, onSubmit }: Props) {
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
