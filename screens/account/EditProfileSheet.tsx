import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { Sheet } from '@/components/Sheet';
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
  const { isDirty } = form.formState;
  const save = form.handleSubmit((details) => {
    write(details);
    onClose();
  });

  async function close() {
    const mayClose =
      !isDirty ||
      (await askFirst({
        title: 'Discard your changes?',
        message: 'Your name and phone number stay as they were.',
        yes: 'Discard',
        no: 'Keep editing',
        destructive: true,
      }));
    if (mayClose) onClose();
  }

  return (
    <Sheet
      title="Name and phone"
      onClose={close}
      footer={<Button label="Save" onPress={save} />}
    >
      <ProfileFields form={form} onSubmit={save} />
    </Sheet>
  );
}
