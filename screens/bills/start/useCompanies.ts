import type { IconName } from '@/components/Icon';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { useSession } from '@/hooks/useSession';
import { groupsOf } from '@/lib/groups/refs';
import { countOf } from '@/lib/text';
import { formatClock, HOUR } from '@/lib/time';
import type { Company } from '../../routes';

export type CompanyChoice = Company & {
  title: string;
  hint: string;
  icon: IconName;
};

const JUST_THIS_TABLE: CompanyChoice = {
  title: 'Just this table',
  hint: 'No group needed',
  icon: 'table-restaurant',
};

/** Some places take payment first, and some people come early. */
const BILL_MAY_COME_EARLY_BY = HOUR;

/** Whom a receipt might be with, given where the scan began, and the one to suggest if that is clear. */
export function useCompanies(from: Company) {
  const now = useNow();
  const allGroups = useLive(groupsOf(useSession().uid));
  const plans = useOpenPlans(from.groupId);
  if (from.planId) return { choices: [], suggested: from };

  const groups = (allGroups.data ?? [])
    .filter(({ id }) => !from.groupId || id === from.groupId)
    .map(({ id, name, memberIds }): CompanyChoice => ({
      groupId: id,
      title: name,
      hint: countOf(memberIds.length, 'member'),
      icon: 'groups',
    }));
  const outings = (plans.data ?? []).flatMap((plan): CompanyChoice | [] => {
    const { id: planId, groupId, title, decision } = plan;
    const group = groups.find((each) => each.groupId === groupId);
    if (!group || !decision || decision.startsAt > now + BILL_MAY_COME_EARLY_BY)
      return [];
    const hint = `${group.title} · ${formatClock(decision.startsAt)}`;
    return { groupId, planId, title, hint, icon: 'restaurant' };
  });

  const choices = [
    ...outings,
    ...groups,
    ...(from.groupId ? [] : [JUST_THIS_TABLE]),
  ];
  const isLoading = [allGroups.status, plans.status].includes('loading');
  // A wrong guess would show the receipt to the wrong people.
  const isClear = (outings.length || groups.length) < 2 && !isLoading;
  return { choices, suggested: isClear ? choices[0] : undefined };
}
