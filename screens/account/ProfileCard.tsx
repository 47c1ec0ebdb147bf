import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { formatPhone } from '@/lib/account/phone';
import { profileForm, ProfileFields } from './ProfileFields';
import type { User } from '@/lib/account/user';

type Props = { user: User; onClose(): void };

function EditProfileSheet({ user, onClose }: Props) {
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

export function ProfileCard() {
  const { email } = useSession();
  const { profile, pending } = useProfile();
  const [editing, setEditing] = useState(false);
  const user = profile.data;
  if (!user) return null;
  return (
    <Card>
      <Row gap="md">
        <Avatar person={{ id: user.id, name: user.displayName }} size={48} />
        <Column grow>
          <Text role="heading" aria-level={2} variant="heading">
            {user.displayName}
          </Text>
        </Column>
      </Row>
      <Column gap="none">
        <Text variant="secondary" color="muted">
          {email}
        </Text>
        <Text variant="secondary" color="muted">
          {user.phone ? formatPhone(user.phone) : 'No phone number'}
        </Text>
      </Column>
      {!!pending?.displayName && (
        <Row>
          <Pill tone="amber" icon="schedule" label="Pending" />
        </Row>
      )}
      <Button
        small
        kind="tinted"
        icon="edit"
        label="Edit name and phone"
        onPress={() => setEditing(true)}
      />
      {editing && (
        <EditProfileSheet user={user} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
