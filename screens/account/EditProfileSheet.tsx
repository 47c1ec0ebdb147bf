import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useProfile } from '@/hooks/useProfile';
import { formatPhone } from '@/lib/account/phone';
import { profileForm } from '@/lib/account/profileForm';
import type { User } from '@/lib/account/user';
import { ProfileFields } from './ProfileFields';

type Props = { user: User; onClose(): void };

export function EditProfileSheet({ user, onClose }: Props) {
  const { write } = useProfile();
  const form = useCheckedForm(profileForm, {
    displayName: user.displayName,
    phone: user.phone ? formatPhone(user.phone) : '',
  });

  const save = form.handleChanges((changes) => {
    write(changes);
    onClose();
  });

  return (
    <FormSheet
      title="Name and phone"
      dirty={form.formState.isDirty}
      doneLabel="Save"
      onDone={save}
      onClose={onClose}
    >
      <ProfileFields form={form} onSubmit={save} />
    </FormSheet>
  );
}
