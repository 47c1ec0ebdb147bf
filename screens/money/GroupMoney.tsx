import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { useLive } from '@/hooks/useLive';
import { useIsGuest } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import type { Balance } from '@/lib/ledger/balances';
import { openDebtsOfGroup } from '@/lib/ledger/refs';
import type { WithId } from '@/lib/refs';
import { BalanceSummary } from './BalanceSummary';
import { SettleUpNote } from './SettleGroup';

type Props = { group: WithId<Group>; balances: Balance[] };

/** Whom I pay in this group, and who pays me. Home has read these already, so they are there as the group opens. */
export function GroupMoney({ group, balances }: Props) {
  const { navigate } = useNavigation();
  const groupId = group.id;
  // A guest sees only their own balance.
  const isGuest = useIsGuest();
  const settledUp = balances.some(({ debts }) =>
    debts.some(({ settleUpId }) => settleUpId),
  );
  const open = useLive(settledUp ? openDebtsOfGroup(groupId) : null).data;
  if (balances.length === 0) return null;
  return (
    <>
      <BalanceSummary balances={balances} groupId={groupId} most={4}>
        {!isGuest && (
          <Button
            kind="link"
            icon="call-merge"
            label="See everyone and settle up"
            onPress={() => navigate('GroupBalances', { groupId })}
          />
        )}
      </BalanceSummary>
      {open && <SettleUpNote group={group} debts={open} />}
    </>
  );
}
