import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askFirst } from '@/components/Dialogs';
import { Row } from '@/components/Layout';
import { List, SwitchRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { organizesGroup, type Group } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import { GROUP_FULL, isFull } from '@/lib/groups/roster';
import { inviteMessage } from '@/lib/links/messages';
import { allOf } from '@/lib/loadable';
import { invitePath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { toastDone } from '@/utils/toasts';
import type { ScreenProps } from '../routes';
import { CopyButton } from '../sharing/CopyButton';
import { LinkQr, useInvite } from '../sharing/links';
import { shareMessage } from '../sharing/shareMessage';
import { InviteCode } from './InviteStrip';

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

function GuestsSwitch({ group }: { group: WithId<Group> }) {
  const command = useCommand('allowGuests');
  return (
    <List>
      <SwitchRow
        title="Let guests in"
        hint="By the link, with a name and no account"
        value={!group.guestsOff}
        onChange={(on) => command.run({ groupId: group.id, on })}
      />
    </List>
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
  const link = publicUrl + invitePath(invite.token, { group: groupId });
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
        <LinkQr link={link} label="QR code of the invite link" size={QR_SIZE} />
        <Text variant="secondary" color="muted" centered>
          At the same table? Point a camera at this. Anyone who has the code or
          the link can join.
        </Text>
      </Card>
      {organizesGroup(group, uid) && (
        <>
          <GuestsSwitch group={group} />
          <RegenerateButton groupId={group.id} />
        </>
      )}
    </Screen>
  );
}
