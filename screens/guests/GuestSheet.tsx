import { Controller } from 'react-hook-form';
import { showMenu } from '@/components/Dialogs';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { List, ListRow, SwitchRow } from '@/components/List';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useCommand } from '@/hooks/useCommand';
import {
  memberName,
  membersOf,
  type Group,
  type Guest,
} from '@/lib/groups/group';
import { guestDetails } from '@/lib/guests/commands';
import type { WithId } from '@/lib/refs';

const NOBODY = { id: null, name: 'They pay their own share' };

type Props = { group: WithId<Group>; guest?: Guest; onClose(): void };

export function GuestSheet({ group, guest, onClose }: Props) {
  const save = useCommand('saveGuest', { inline: true });
  const { control, handleSubmit, formState } = useCheckedForm(guestDetails, {
    name: guest?.name ?? '',
    coveredBy: guest?.coveredBy ?? null,
    portion: guest?.portion ?? 1,
  });
  const submit = handleSubmit(async (details) => {
    if (
      (await save.run({ groupId: group.id, guestId: guest?.id, ...details })).ok
    )
      onClose();
  });
  const choosePayer = (onChoose: (id: string | null) => void) =>
    showMenu(
      'Who usually pays?',
      [NOBODY, ...membersOf(group)].map(({ id, name }) => ({
        label: name,
        icon: id ? 'person' : 'payments',
        onPress: () => onChoose(id),
      })),
    );
  return (
    <FormSheet
      title={guest ? 'Edit guest' : 'Add a guest'}
      dirty={formState.isDirty}
      busy={save.busy}
      problem={save.problem}
      doneLabel="Save"
      onDone={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Their name"
        hint="New plans and bills offer them like this."
        autoFocus={!guest}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <List>
        <Controller
          control={control}
          name="coveredBy"
          render={({ field: { value, onChange } }) => (
            <ListRow
              title="Who usually pays"
              hint={value ? memberName(group, value) : NOBODY.name}
              onPress={() => choosePayer(onChange)}
            />
          )}
        />
        <Controller
          control={control}
          name="portion"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title="Half portion"
              hint="For a child"
              value={value === 0.5}
              onChange={(on) => onChange(on ? 0.5 : 1)}
            />
          )}
        />
      </List>
    </FormSheet>
  );
}
