import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import type { Decision, Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import {
  checkInOpensAt,
  checkInWindow,
  hasAsked,
  isVerified,
  mayReview,
} from '@/lib/reviews/attendance';
import { formatWhen } from '@/lib/time';
import { AttendanceList } from './AttendanceList';
import { GetVerified } from './GetVerified';
import { MyReview } from './MyReview';

const TITLE = 'Check-in and reviews';

type Props = { group: WithId<Group>; plan: WithId<Plan>; decision: Decision };

export function AttendancePanel({ group, plan, decision }: Props) {
  const { uid } = useSession();
  const now = useNow(3000);
  const planKey = { groupId: group.id, planId: plan.id };
  const checkIn = checkInWindow(decision.startsAt, now);
  const isOrganizer = plan.organizerId === uid;

  // A place proposed by name has no position to check, and no page for reviews.
  if (!decision.restaurant.listing) return null;

  if (checkIn === 'early')
    return (
      <Section title={TITLE}>
        <Text variant="secondary" color="muted">
          Check-in opens {formatWhen(checkInOpensAt(decision.startsAt))}. Those
          who were there can then rate the meal.
        </Text>
      </Section>
    );

  return (
    <Section title={TITLE}>
      {isVerified(plan, uid) ? (
        <MyReview
          planKey={planKey}
          decision={decision}
          open={mayReview(plan, uid, now)}
        />
      ) : (
        <GetVerified
          planKey={planKey}
          checkInOpen={checkIn === 'open'}
          isOrganizer={isOrganizer}
          asked={hasAsked(plan, uid)}
        />
      )}
      {isOrganizer && <AttendanceList group={group} plan={plan} />}
    </Section>
  );
}
