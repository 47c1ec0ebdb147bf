import { Avatar, type Person } from '@/components/Avatar';
import { askFirst } from '@/components/Dialogs';
import { List, ListRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { useCommand } from '@/hooks/useCommand';
import { membersOf } from '@/lib/groups/group';
import { keyOfPlan } from '@/lib/plans/plan';
import { toastDone } from '@/utils/toasts';
import type { PlanView } from './planView';

export function HandOverSheet({
  view: { group, plan },
  onClose,
}: {
  view: PlanView;
  onClose(): void;
}) {
  const { run } = useCommand('handOverPlan');

  async function handTo({ id, name }: Person) {
    onClose();
    const sure = await askFirst({
      title: `Hand over to ${name}?`,
      message:
        'They will settle the plan, book the table and run the bill. Only they can hand it back.',
      yes: 'Hand over',
    });
    if (!sure) return;
    const { ok } = await run({ ...keyOfPlan(plan), memberId: id });
    if (ok) toastDone(`${name} now organizes this plan.`);
  }

  return (
    <Sheet title="Who takes over?" onClose={onClose}>
      <List>
        {membersOf(group)
          .filter(({ id }) => id !== plan.organizerId)
          .map((person) => (
            <ListRow
              key={person.id}
              title={person.name}
              leading={<Avatar person={person} size={32} />}
              onPress={() => handTo(person)}
            />
          ))}
      </List>
    </Sheet>
  );
}
