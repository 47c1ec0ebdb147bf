import { useState } from 'react';
import { Avatar, type Person } from '@/components/Avatar';
import { List, ListRow, SwitchRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { membersOf, type Group } from '@/lib/groups/group';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { hasAsked, isVerified } from '@/lib/reviews/attendance';

function MemberRow({ plan, member }: { plan: WithId<Plan>; member: Person }) {
  const mark = useCommand('markAttendance');
  const checkedIn = plan.attendance[member.id]?.verifiedBy === 'checkin';
  const asked = hasAsked(plan, member.id) ? 'Asked to be verified' : undefined;
  return (
    <SwitchRow
      leading={<Avatar person={member} size={32} />}
      title={member.name}
      hint={checkedIn ? 'Checked in' : asked}
      value={isVerified(plan, member.id)}
      disabled={checkedIn || mark.busy}
      onChange={(attended) =>
        mark.run({
          groupId: plan.groupId,
          planId: plan.id,
          memberId: member.id,
          attended,
        })
      }
    />
  );
}

type Props = { group: Group; plan: WithId<Plan> };

/** The organizer's word on who came. */
export function AttendanceList({ group, plan }: Props) {
  // Those who asked go first. The order is fixed on opening, so that no row moves under a finger.
  const [listed, setListed] = useState<Person[] | null>(null);
  const members = membersOf(group);
  const asking = members.filter(({ id }) => hasAsked(plan, id));
  const verified = members.filter(({ id }) => isVerified(plan, id));
  return (
    <>
      <List>
        <ListRow
          icon="how-to-reg"
          title="Mark attendance"
          hint={`${verified.length} of ${members.length} verified`}
          trailing={
            asking.length > 0 ? (
              <Pill tone="amber" label={`${asking.length} asked`} />
            ) : undefined
          }
          onPress={() => setListed([...new Set([...asking, ...members])])}
        />
      </List>
      {listed && (
        <Sheet title="Who was there?" onClose={() => setListed(null)}>
          <Text variant="secondary" color="muted">
            Whoever you mark can review the restaurant as a verified diner.
          </Text>
          <List>
            {listed.map((member) => (
              <MemberRow key={member.id} plan={plan} member={member} />
            ))}
          </List>
        </Sheet>
      )}
    </>
  );
}
