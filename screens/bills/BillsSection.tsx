import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLive } from '@/hooks/useLive';
import { usePaged } from '@/hooks/usePaged';
import type { Bill } from '@/lib/bills/bill';
import { billsOfGroup, billsOfPlan } from '@/lib/bills/refs';
import type { Group } from '@/lib/groups/group';
import type { Plan, PlanKey } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { BillList } from './BillList';

function OutingBills(key: PlanKey) {
  const { navigate } = useNavigation();
  const state = useLive(billsOfPlan(key));
  const rows = [...(state.data ?? [])].sort(
    (a, b) => a.createdAt - b.createdAt,
  );
  const start = (mode: Bill['mode']) => () =>
    navigate('NewBill', { ...key, mode });
  return (
    <>
      <BillList state={state} rows={rows} />
      {rows.length > 0 && (
        <Text variant="secondary" color="muted">
          Dessert or drinks elsewhere? Add another bill.
        </Text>
      )}
      <Row>
        <Button
          grow
          kind="tinted"
          label="Split equally"
          onPress={start('equal')}
        />
        <Button
          grow
          kind="tinted"
          label="Split by item"
          onPress={start('itemized')}
        />
      </Row>
    </>
  );
}

function GroupBills({ groupId }: { groupId: string }) {
  const { navigate } = useNavigation();
  const bills = usePaged((limit) => billsOfGroup(groupId, limit), 5);
  return (
    <>
      <BillList {...bills} />
      <Button
        kind="tinted"
        icon="receipt-long"
        label="Split a bill"
        onPress={() => navigate('NewBill', { groupId })}
      />
    </>
  );
}

type Props = { group: WithId<Group>; plan?: WithId<Plan> };

/** An outing's bills or, with no plan, the group's recent ones. */
export function BillsSection({ group, plan }: Props) {
  return (
    <Section title="Bills">
      {plan ? (
        <OutingBills groupId={group.id} planId={plan.id} />
      ) : (
        <GroupBills groupId={group.id} />
      )}
    </Section>
  );
}
