import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import { billDoc } from '@/lib/bills/refs';
import { leadsInto, secretOf, type Invite } from '@/lib/groups/invite';
import { groupsOf } from '@/lib/groups/refs';
import type { Landing } from '@/lib/paths';
import { haptics } from '@/utils/haptics';
import { useInvitePreview } from './useInvitePreview';

function arrival(groupId: string, { plan, bill }: Landing) {
  if (bill) return StackActions.replace('Bill', { billId: bill });
  if (plan) return StackActions.replace('Plan', { groupId, planId: plan });
  return StackActions.replace('Group', { groupId });
}

/** The group that this person needs no invite to reach. Undefined until that is known. */
function useWayIn(invite: Invite | null, groupId?: string, billId?: string) {
  const online = useOnline();
  const groups = useLive(groupsOf(useSession().uid));
  const bill = useLive(billId ? billDoc(billId) : null);
  const own =
    invite &&
    groups.data?.find(
      (group) => group.id === groupId || leadsInto(invite, group),
    );
  // The saved list may be from before a removal.
  if (own) return groups.fresh || !online ? own.id : undefined;
  if (billId && bill.status === 'loading') return undefined;
  return bill.data?.groupId ?? null;
}

/** Previews an invite and joins with it. Once the person is in, it leaves for where the invite leads. */
export function useJoining(invite: Invite | null) {
  const navigation = useNavigation();
  const secret = invite && secretOf(invite);
  const { plan, bill }: Landing = invite && 'token' in invite ? invite : {};
  const { preview, refusal } = useInvitePreview(secret);
  const command = useCommand('joinGroup', { inline: true });
  const [tried, setTried] = useState<string | null>(null);
  const [joinedId, setJoinedId] = useState<string>();
  // A bill's link outlives its invite for those who can open the bill anyway.
  const wayIn = useWayIn(
    invite,
    preview.data?.kind === 'group' ? preview.data.groupId : undefined,
    refusal ? bill : undefined,
  );
  const groupId = joinedId ?? wayIn;

  useEffect(() => {
    if (groupId) navigation.dispatch(arrival(groupId, { plan, bill }));
  }, [navigation, groupId, plan, bill]);

  async function join() {
    if (!secret) return;
    setTried(secret);
    const outcome = await command.run({ invite: secret });
    // The invite may have died, or the group filled, since the preview.
    if (!outcome.ok) return preview.retry();
    haptics.success();
    setJoinedId(outcome.reply.groupId);
  }

  return {
    /** False for a member, who is shown nothing on their way through. */
    isOutside: groupId === null || tried !== null,
    preview,
    refusal,
    join,
    busy: command.busy,
    problem: tried === secret ? command.problem : null,
  };
}
