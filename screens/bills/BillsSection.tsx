import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { billsOfGroup, billsOfPlan } from '@/lib/bills/refs';
import { addMembers } from '@/lib/bills/start';
import type { Group } from '@/lib/groups/group';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';

export function BillsSection({
  group,
  plan,
}: {
  group: WithId<Group>;
  plan?: WithId<Plan>;
}) {
  const { navigate } = useNavigation();
  const key = { groupId: group.id, planId: plan?.id ?? null };
  const bills = useLive(
    plan ? billsOfPlan({ ...key, planId: plan.id }) : billsOfGroup(group.id, 5),
  );
  const create = useCommand('createBill');
  async function start() {
    const outcome = await create.run({
      ...key,
      title: plan?.title ?? group.name,
      mode: 'itemized',
      total: null,
      changes: addMembers(group.memberIds),
      final: false,
    });
    if (outcome.ok) navigate('Bill', outcome.reply);
  }
  return (
    <Section title="Bills">
      {bills.data?.map(({ id }) => (
        <Button
          key={id}
          kind="quiet"
          label="Open bill"
          onPress={() => navigate('Bill', { billId: id })}
        />
      ))}
      <Button
        kind="tinted"
        label="Split the bill"
        busy={create.busy}
        onPress={start}
      />
    </Section>
  );
}
