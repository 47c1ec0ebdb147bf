import { useNavigation } from '@react-navigation/native';
import { Avatar, type Person } from '@/components/Avatar';
import { askFirst, showMenu } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { ListRow, PlainList } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import {
  memberName,
  organizerFirst,
  organizesGroup,
  type Group,
} from '@/lib/groups/group';
import { successorOf } from '@/lib/groups/roster';
import type { WithId } from '@/lib/refs';
import { formatManila } from '@/lib/time';
import { colors } from '@/theme';
import { toastDone } from '@/utils/toasts';

/** What the organizer can do about another member. */
function useMemberMenu(group: WithId<Group>, memberId: string) {
  const { uid } = useSession();
  const handOverGroup = useCommand('handOverGroup');
  const removeMember = useCommand('removeMember');
  const name = memberName(group, memberId);
  const key = { groupId: group.id, memberId };

  async function handOver() {
    const sure = await askFirst({
      title: `Make ${name} the organizer?`,
      message:
        'They will look after the invite and the members in your place. You stay a member, and keep your own plans.',
      yes: 'Hand over',
    });
    if (sure && (await handOverGroup.run(key)).ok)
      toastDone(`${name} now organizes the group.`);
  }

  async function remove() {
    const successor = successorOf(group, memberId) ?? uid;
    const heir = successor === uid ? 'You' : memberName(group, successor);
    const sure = await askFirst({
      title: `Remove ${name}?`,
      message: `They are told, lose the group, their votes and their RSVPs, and stay on their bills. ${heir} will organize any open plans of theirs. The invite code and link change, so the old ones stop working for everyone.`,
      yes: 'Remove',
      destructive: true,
    });
    if (sure && (await removeMember.run(key)).ok)
      toastDone(`Removed ${name}. The group has a new invite.`);
  }

  const open = () =>
    showMenu(name, [
      { label: 'Make organizer', icon: 'swap-horiz', onPress: handOver },
      {
        label: 'Remove from group',
        icon: 'person-remove',
        destructive: true,
        onPress: remove,
      },
    ]);

  return { open, busy: handOverGroup.busy || removeMember.busy };
}

type MemberRowProps = { group: WithId<Group>; member: Person };

export function MemberRow({ group, member }: MemberRowProps) {
  const { uid } = useSession();
  const menu = useMemberMenu(group, member.id);
  const joinedAt = group.members[member.id]?.joinedAt ?? group.createdAt;
  const joined = `Joined ${formatManila(joinedAt, 'd MMM yyyy')}`;
  return (
    <ListRow
      title={member.name}
      hint={member.id === uid ? 'You' : joined}
      leading={<Avatar person={member} />}
      trailing={
        organizesGroup(group, member.id) ? (
          <Pill label="Organizer" tone="orange" />
        ) : (
          organizesGroup(group, uid) && (
            <IconButton
              icon={menu.busy ? 'hourglass-top' : 'more-horiz'}
              color={colors.muted}
              label={`Manage ${member.name}`}
              disabled={menu.busy}
              onPress={menu.open}
            />
          )
        )
      }
    />
  );
}

const MOST_SHOWN = 8;

export function MembersSection({ group }: { group: WithId<Group> }) {
  const { navigate } = useNavigation();
  const members = organizerFirst(group);
  return (
    <Section title="Members">
      <PlainList>
        {members.slice(0, MOST_SHOWN).map((member) => (
          <MemberRow key={member.id} group={group} member={member} />
        ))}
        {members.length > MOST_SHOWN && (
          <ListRow
            title={`See all ${members.length}`}
            color="sky"
            onPress={() => navigate('Members', { groupId: group.id })}
          />
        )}
      </PlainList>
    </Section>
  );
}
