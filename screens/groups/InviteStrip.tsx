import { useNavigation } from '@react-navigation/native';
import { AvatarStack } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { organizerFirst, type Group } from '@/lib/groups/group';
import { inviteMessage } from '@/lib/links/messages';
import { voterIdsOf } from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { useInvite } from '../sharing/links';
import { shareMessage } from '../sharing/shareMessage';

export function InviteCode({ code }: { code: string }) {
  return (
    <Column centered gap="none">
      <Text variant="overline" color="muted">
        Invite code
      </Text>
      <Text
        variant="code"
        testID="invite-code"
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {code}
      </Text>
    </Column>
  );
}

/** Who is here, and the way to bring more. Someone still alone gets the invite itself. */
export function InviteStrip({ group }: { group: WithId<Group> }) {
  const { navigate } = useNavigation();
  const key = { groupId: group.id };
  const isAlone = voterIdsOf(group).length === 1;
  // Read in any case, so that it is there offline.
  const invite = useInvite(group.id).data;
  if (!isAlone || !invite)
    return (
      <Row spread>
        <Touchable
          aria-label="All members"
          onPress={() => navigate('Members', key)}
        >
          <AvatarStack people={organizerFirst(group)} size={36} most={4} />
        </Touchable>
        <Button
          small
          kind="tinted"
          icon="person-add"
          label="Invite"
          onPress={() => navigate('Invite', key)}
        />
      </Row>
    );
  return (
    <Card tone="orange">
      <InviteCode code={invite.code} />
      <Text variant="secondary" color="muted" centered>
        It is just you so far. Send the invite to your group chat: nobody has to
        install anything.
      </Text>
      <Row>
        <Button
          grow
          small
          kind="tinted"
          icon="share"
          label="Share invite"
          onPress={() =>
            shareMessage(
              inviteMessage(backend().config.publicUrl, { ...group, invite }),
            )
          }
        />
        <Button
          grow
          small
          kind="quiet"
          icon="qr-code"
          label="QR code"
          onPress={() => navigate('Invite', key)}
        />
      </Row>
    </Card>
  );
}
