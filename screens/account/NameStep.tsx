import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useProfile } from '@/hooks/useProfile';
import { profileForm } from '@/lib/account/profileForm';
import { heldPass } from '@/services/pass';
import { serverNow } from '@/services/serverClock';
import { suggestedName } from '@/services/suggestedName';
import { ProfileFields } from './ProfileFields';

export function NameStep() {
  const { write, pending } = useProfile();
  const form = useCheckedForm(profileForm, {
    displayName: heldPass.get()?.name ?? suggestedName(),
    phone: '',
  });
  const submit = form.handleSubmit((details) => {
    if (!pending) write({ ...details, createdAt: serverNow() });
  });
  return (
    <>
      <Column centered gap="sm">
        <Logo size={48} />
        <Text role="heading" aria-level={1} variant="title" centered>
          What do friends call you?
        </Text>
      </Column>
      <Card>
        <ProfileFields form={form} onSubmit={submit} />
        <Button label="Continue" busy={!!pending} onPress={submit} />
      </Card>
    </>
  );
}
