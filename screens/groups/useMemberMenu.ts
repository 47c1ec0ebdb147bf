import { askFirst, showMenu } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { memberName, type Group } from '@/lib/groups/group';
import { successorOf } from '@/lib/groups/roster';
import type { WithId } from '@/lib/refs';
import { toastDone } from '@/utils/toasts';

/** What the organizer can do about another member. */
export function useMemberMenu(group: WithId<Group>, memberId: string) {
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
