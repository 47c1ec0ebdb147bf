import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { useSession } from '@/hooks/useSession';
import { memberName, type Group } from '@/lib/groups/group';
import { remindOfPlan } from '@/lib/guests/reminders';
import {
  guestsGoing,
  isUpcoming,
  RSVP_ANSWERS,
  type Turnout,
} from '@/lib/outings/outing';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { RemindButton } from '../notices/RemindButton';
import { AddGuestSheet } from './AddGuestSheet';
import { NamedGuestRow } from './NamedGuestRow';

const FIRST_ROWS = 8;
const NO_ANSWER = { label: 'No answer', tone: 'neutral' } as const;

const rowsOf = ({ answers, pendingIds }: Turnout) => [
  ...RSVP_ANSWERS.flatMap(({ value, label, tone }) =>
    answers
      .filter(({ status }) => status === value)
      .map(({ id, guests }) => ({ id, guests, label, tone })),
  ),
  ...pendingIds.map((id) => ({ id, guests: 0, ...NO_ANSWER })),
];

type Props = {
  group: Group;
  plan: WithId<Plan>;
  turnout: Turnout;
  started: boolean;
};

export function RsvpList({ group, plan, turnout, started }: Props) {
  const { uid } = useSession();
  const [showsAll, setShowsAll] = useState(false);
  const [adding, setAdding] = useState(false);
  const { going, maybe, pendingIds } = turnout;
  const confirmed = guestsGoing(plan);
  const pending =
    pendingIds.length + plan.namedGuests.length - confirmed.length;
  const planKey = keyOfPlan(plan);
  const mayEdit = plan.organizerId === uid && isUpcoming(plan);
  const rows = rowsOf(turnout);
  const shown = showsAll ? rows : rows.slice(0, FIRST_ROWS);

  return (
    <Section title="RSVPs">
      <Row wrap>
        <Pill icon="check-circle" iconTone="mint" label={`${going} going`} />
        {maybe > 0 && (
          <Pill icon="help" iconTone="amber" label={`${maybe} maybe`} />
        )}
        {pending > 0 && !started && (
          <Pill icon="schedule" label={`${pending} yet to answer`} />
        )}
      </Row>
      <List>
        {shown.map(({ id, guests, label, tone }) => {
          const name = memberName(group, id);
          return (
            <View key={id} testID={`rsvp-${id}`}>
              <ListRow
                leading={<Avatar person={{ id, name }} size={32} />}
                title={id === uid ? `${name} (you)` : name}
                hint={
                  guests > 0 ? `with ${countOf(guests, 'guest')}` : undefined
                }
                trailing={<Pill label={label} tone={tone} />}
              />
            </View>
          );
        })}
        {plan.namedGuests.map((guest) => (
          <NamedGuestRow
            key={guest.id}
            planKey={planKey}
            guest={guest}
            isGoing={confirmed.includes(guest)}
            editable={mayEdit}
          />
        ))}
        {shown.length < rows.length && (
          <ListRow
            icon="expand-more"
            title="Show everyone"
            trailing={null}
            onPress={() => setShowsAll(true)}
          />
        )}
      </List>
      {mayEdit && (
        <Row wrap>
          <Button
            small
            kind="quiet"
            icon="person-add"
            label="Add by name"
            onPress={() => setAdding(true)}
          />
          {!started && pendingIds.some((id) => id !== uid) && (
            <RemindButton
              command="remindRsvps"
              input={planKey}
              forChat={remindOfPlan(group, plan, pendingIds)}
            />
          )}
        </Row>
      )}
      {adding && (
        <AddGuestSheet
          planKey={planKey}
          remembered={group.guests.filter(
            (guest) =>
              !guest.uid && !plan.namedGuests.some(({ id }) => id === guest.id),
          )}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
