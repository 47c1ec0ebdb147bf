import { showMenu } from '@/components/Dialogs';
import { describeGroup, GROUP_ICONS, type Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';

/** Finds the group for a new plan, asking only when there is a choice. */
export function chooseGroup(
  groups: WithId<Group>[],
  onChosen: (groupId: string) => void,
) {
  const choices = groups.map(({ id, name, type, memberIds }) => ({
    label: name,
    hint: describeGroup(type, memberIds.length),
    icon: GROUP_ICONS[type],
    onPress: () => onChosen(id),
  }));
  return choices.length > 1
    ? showMenu('Plan with which group?', choices)
    : choices[0]?.onPress();
}
