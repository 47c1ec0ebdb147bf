import { StackActions, useNavigation } from '@react-navigation/native';
import { askFirst } from '@/components/Dialogs';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { memberName, organizesGroup, type Group } from '@/lib/groups/group';
import { successorOf } from '@/lib/groups/roster';
import { isPass } from '@/lib/guests/pass';
import type { WithId } from '@/lib/refs';
import { toastDone } from '@/utils/toasts';

function consequence(group: Group, uid: string): string {
  if (isPass(uid)) return 'Your name, votes and RSVPs go with you.';
  const successor = successorOf(group, uid);
  if (!successor)
    return 'You are its last member, so the group and its plans will be deleted for good.';
  const roles = organizesGroup(group, uid)
    ? 'the group and any open plans of yours'
    : 'any open plans of yours';
  return `Your votes and RSVPs go with you, and ${memberName(group, successor)} will organize ${roles}.`;
}

export function useLeaveGroup() {
  const navigation = useNavigation();
  const { uid } = useSession();
  const command = useCommand('leaveGroup');

  /** `openMoney` is what the leaver owes and is owed in the group, in words. */
  async function leave(group: WithId<Group>, openMoney: string[]) {
    const deleteGroup = !successorOf(group, uid);
    const warning =
      openMoney.length > 0
        ? `Money is still open here. ${openMoney.join('. ')}.\n\n`
        : '';
    const sure = await askFirst({
      title: `Leave ${group.name}?`,
      message: `${warning}${consequence(group, uid)} You keep the bills that you are on, and leaving cancels no debt.`,
      yes: deleteGroup ? 'Delete group' : 'Leave',
      destructive: true,
    });
    if (!sure || !(await command.run({ groupId: group.id, deleteGroup })).ok)
      return;
    navigation.dispatch(StackActions.popTo('Tabs'));
    toastDone(`You left ${group.name}.`);
  }

  return { leave, leaving: command.busy };
}
