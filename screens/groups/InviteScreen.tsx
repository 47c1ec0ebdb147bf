import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askFirst } from '@/components/Dialogs';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { organizesGroup } from '@/lib/groups/group';
import { inviteMessage } from '@/lib/groups/messages';
import { groupDoc } from '@/lib/groups/refs';
import { GROUP_FULL, isFull } from '@/lib/groups/roster';
import { allOf } from '@/lib/loadable';
import { invitePath } from '@/lib/paths';
import { backend } from '@/services/backend';
import { colors, radius, space } from '@/theme';
import { toastDone } from '@/utils/toasts';
import type { ScreenProps } from '../routes';
import { CopyButton } from '../sharing/CopyButton';
import { shareMessage } from '../sharing/shareMessage';
import { InviteCode } from './InviteCode';
import { useInvite } from './useInvite';

const QR_SIZE = 176;

function RegenerateButton({ groupId }: { groupId: string }) {
  const command = useCommand('regenerateInvite');
  async function regenerate() {
    const sure = await askFirst({
      title: 'Regenerate the invite?',
      message:
        'The old code, link and QR code stop working at once. Members stay in the group.',
      yes: 'Regenerate',
      destructive: true,
    });
    if (sure && (await command.run({ groupId })).ok)
      toastDone('The group has a new code and link.');
  }
  return (
    <Button
      kind="link"
      icon="autorenew"
      label="Regenerate invite"
      busy={command.busy}
      onPress={regenerate}
    />
  );
}

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const { uid } = useSession();
  const { groupId } = route.params;
  const loaded = allOf({
    group: useLive(groupDoc(groupId)),
    invite: useInvite(groupId),
  });
  if (loaded.status !== 'ready')
    return (
      <Screen title="Invite">
        <Unloaded state={loaded} what="this invite" />
      </Screen>
    );
  const { group, invite } = loaded.data;
  const { publicUrl } = backend().config;
  const link = publicUrl + invitePath(invite.token);
  return (
    <Screen
      title="Invite"
      subtitle={group.name}
      footer={
        <Button
          label="Share invite"
          icon="share"
          onPress={() =>
            shareMessage(inviteMessage(publicUrl, { ...group, invite }))
          }
        />
      }
    >
      {isFull(group.memberIds.length) && (
        <Banner tone="amber" message={GROUP_FULL} />
      )}
      <Card>
        <InviteCode code={invite.code} />
        <Row>
          <CopyButton apart what="code" text={invite.code} />
          <CopyButton apart what="link" text={link} />
        </Row>
      </Card>
      <Card>
        <View
          accessible
          role="img"
          aria-label="QR code of the invite link"
          style={styles.paper}
        >
          <QRCode value={link} size={QR_SIZE} />
        </View>
        <Text variant="secondary" color="muted" centered>
          At the same table? Point a camera at this. Anyone who has the code or
          the link can join.
        </Text>
      </Card>
      {organizesGroup(group, uid) && <RegenerateButton groupId={group.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.paper,
  },
});
