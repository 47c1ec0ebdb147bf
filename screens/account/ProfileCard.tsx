import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { formatPhone } from '@/lib/account/phone';
import { EditProfileSheet } from './EditProfileSheet';

export function ProfileCard() {
  const { email } = useSession();
  const { profile, pending } = useProfile();
  const [editing, setEditing] = useState(false);
  const user = profile.data;
  if (!user) return null;
  return (
    <Card>
      <Row gap="lg">
        <Column gap="none" grow>
          <Text role="heading" aria-level={2} variant="title">
            {user.displayName}
          </Text>
          <Text variant="secondary" color="muted">
            {email}
          </Text>
          <Text variant="secondary" color="muted">
            {user.phone ? formatPhone(user.phone) : 'No phone number'}
          </Text>
        </Column>
        <Avatar person={{ id: user.id, name: user.displayName }} size={64} />
      </Row>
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
