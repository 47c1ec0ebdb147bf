import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLive } from '@/hooks/useLive';
import { usePaged } from '@/hooks/usePaged';
import { useIsGuest } from '@/hooks/useSession';
import { billsOfGroup, billsOfPlan } from '@/lib/bills/refs';
import type { Group } from '@/lib/groups/group';
import { openDebtsOfGroup } from '@/lib/ledger/refs';
import type { Plan, PlanKey } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { GuestBills } from '../guests/GuestBills';
import { BillList } from './BillList';
import { NewBillButtons } from './ScanReceiptButton';

function OutingBills(key: PlanKey) {
  const state = useLive(billsOfPlan(key));
  const rows = [...(state.data ?? [])].sort(
    (a, b) => a.createdAt - b.createdAt,
  );
  return (
    <>
      <BillList
        state={state}
        rows={rows}
        openDebts={openDebtsOfGroup(key.groupId)}
      />
      {rows.length > 0 && (
        <Text variant="secondary" color="muted">
          Dessert or drinks elsewhere? Add another bill.
        </Text>
      )}
      <NewBillButtons {...key} />
    </>
  );
}

function GroupBills({ groupId }: { groupId: string }) {
  const bills = usePaged((limit) => billsOfGroup(groupId, limit), 5);
  return (
    <>
      <NewBillButtons groupId={groupId} />
      <BillList {...bills} openDebts={openDebtsOfGroup(groupId)} />
    </>
  );
}

type Props = { group: WithId<Group>; plan?: WithId<Plan> };

/** An outing's bills or, with no plan, the group's recent ones. */
export function BillsSection({ group, plan }: Props) {
  const { navigate } = useNavigation();
  if (useIsGuest()) return <GuestBills groupId={group.id} planId={plan?.id} />;
  return (
    <Section
      title="Bills"
      action={
        !plan && (
          <Button
            kind="link"
            label="Balances"
            onPress={() => navigate('GroupBalances', { groupId: group.id })}
          />
        )
      }
    >
      {plan ? (
        <OutingBills groupId={group.id} planId={plan.id} />
      ) : (
        <GroupBills groupId={group.id} />
      )}
    </Section>
  );
}
