import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { askFirst, showMenu, type MenuItem } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { liveBookingOf } from '@/lib/outings/booking';
import { canMove, whyNotMove } from '@/lib/plans/moves';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { formatWhen } from '@/lib/time';
import { toastProblem } from '@/utils/toasts';
import { DeadlineSheet } from './DeadlineSheet';
import { HandOverSheet } from './HandOverSheet';
import { usePlanAgain, type PlanView } from './planView';
import { WordingSheet } from './WordingSheet';

function tableWarning(plan: Plan): string {
  const booking = liveBookingOf(plan);
  if (!booking) return '';
  return booking.status === 'manual'
    ? ' Call the restaurant to give up your table.'
    : ' We tell the restaurant too.';
}

export function PlanMenu(view: PlanView) {
  const { group, plan } = view;
  const { uid } = useSession();
  const { navigate } = useNavigation();
  const planAgain = usePlanAgain(plan);
  const cancelPlan = useCommand('cancelPlan');
  const [sheet, setSheet] = useState<
    'setDeadline' | 'reopenVoting' | 'handOver' | 'reword' | null
  >(null);
  const closeSheet = () => setSheet(null);

  async function cancel() {
    const sure = await askFirst({
      title: 'Cancel this plan?',
      message: `Everyone is told, and it cannot be undone.${tableWarning(plan)}`,
      yes: 'Cancel plan',
      no: 'Keep it',
      destructive: true,
    });
    if (sure) await cancelPlan.run(keyOfPlan(plan));
  }

  const cannotReopen = whyNotMove(plan, 'reopen');
  const organizing = plan.organizerId === uid && plan.open;
  const items: (MenuItem | false)[] = [
    plan.organizerId === uid && {
      label: 'Edit title and note',
      icon: 'edit',
      onPress: () => setSheet('reword'),
    },
    organizing &&
      canMove(plan, 'setDeadline') && {
        label: 'Change deadline',
        hint: formatWhen(plan.voteDeadline),
        icon: 'more-time',
        onPress: () => setSheet('setDeadline'),
      },
    organizing &&
      plan.decision !== null && {
        label: 'Reopen voting',
        hint: cannotReopen ?? 'Votes are kept',
        icon: cannotReopen ? 'lock-outline' : 'how-to-vote',
        onPress: () =>
          cannotReopen ? toastProblem(cannotReopen) : setSheet('reopenVoting'),
      },
    organizing &&
      group.memberIds.length > 1 && {
        label: 'Hand over',
        hint: 'Make someone else the organizer',
        icon: 'swap-horiz',
        onPress: () => setSheet('handOver'),
      },
    plan.restaurants.length > 0 && {
      ...planAgain,
      hint: 'A new plan with these places',
    },
    {
      label: 'Open group',
      hint: group.name,
      icon: 'groups',
      onPress: () => navigate('Group', { groupId: group.id }, { pop: true }),
    },
    organizing && {
      label: 'Cancel plan',
      icon: 'event-busy',
      destructive: true,
      onPress: cancel,
    },
  ];

  return (
    <>
      <IconButton
        icon="more-vert"
        label="Plan menu"
        onPress={() => showMenu(plan.title, items)}
      />
      {sheet === 'reword' && <WordingSheet plan={plan} onClose={closeSheet} />}
      {sheet === 'handOver' && (
        <HandOverSheet view={view} onClose={closeSheet} />
      )}
      {(sheet === 'setDeadline' || sheet === 'reopenVoting') && (
        <DeadlineSheet view={view} command={sheet} onClose={closeSheet} />
      )}
    </>
  );
}
