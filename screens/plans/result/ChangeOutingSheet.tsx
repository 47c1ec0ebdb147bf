import { useState } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DateTimePicker } from '@/components/DateTimePicker';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { liveBookingOf } from '@/lib/outings/booking';
import { choiceOf, identityOf, type PlaceChoice } from '@/lib/plans/place';
import { keyOfPlan, type Decision, type Plan } from '@/lib/plans/plan';
import { isSameDay } from '@/lib/plans/schedule';
import { DAY, formatWhen, HOUR, MINUTE, type Instant } from '@/lib/time';
import { haptics } from '@/utils/haptics';
import { OwnPlaceSheet } from '../place/OwnPlaceSheet';
import { PlaceSheet } from '../place/PlaceSheet';
import type { PlanView } from '../planView';

const SHIFTS = {
  '30 min earlier': -30 * MINUTE,
  '30 min later': 30 * MINUTE,
  '1 hour later': HOUR,
  'Next day': DAY,
  'Next week': 7 * DAY,
};

function whatHappensToTable(
  plan: Plan,
  movesPlace: boolean,
  movesTime: boolean,
) {
  const booking = liveBookingOf(plan);
  if (!booking || !(movesPlace || movesTime)) return '';
  if (booking.status === 'manual')
    return `Call the restaurant to ${movesPlace ? 'give up' : 'move'} your table.`;
  return movesPlace
    ? 'We tell the restaurant to release your table.'
    : 'We give up the old time, and ask the restaurant for the new one.';
}

type Props = { view: PlanView; decision: Decision; onClose(): void };

export function ChangeOutingSheet({
  view: { plan, now },
  decision,
  onClose,
}: Props) {
  const { run, busy, problem } = useCommand('changeOuting', { inline: true });
  const [newPlace, setNewPlace] = useState<PlaceChoice>();
  const [newTime, setNewTime] = useState<Instant | null>();
  // The picker keeps its own value, so each chip starts a new one.
  const [shifts, countShift] = useState(0);
  const [sheet, setSheet] = useState<'search' | 'edit'>();
  const oldPlace = choiceOf(decision.restaurant);
  const place = newPlace ?? oldPlace;
  const startsAt = newTime ?? decision.startsAt;
  const movesTime = startsAt !== decision.startsAt;
  const movesPlace = identityOf(place) !== identityOf(oldPlace);
  const isChanged = movesTime || !!newPlace;

  function choose(choice: PlaceChoice) {
    setNewPlace(choice);
    setSheet(undefined);
  }

  async function save() {
    if (newTime === null) return;
    if (!isChanged) return onClose();
    const { ok } = await run({
      ...keyOfPlan(plan),
      revision: plan.revision,
      ...(newPlace && { place: newPlace }),
      ...(movesTime && { startsAt }),
    });
    if (!ok) return;
    haptics.success();
    onClose();
  }

  const back = () => setSheet(undefined);
  if (sheet === 'edit')
    return <OwnPlaceSheet start={place} onDone={choose} onClose={back} />;
  if (sheet === 'search')
    return (
      <PlaceSheet
        title="Another place"
        groupId={plan.groupId}
        chosen={[place]}
        onChoose={choose}
        onClose={back}
      />
    );
  return (
    <FormSheet
      title="Change time or place"
      dirty={isChanged}
      busy={busy}
      problem={newTime === null ? 'Choose a date and a time.' : problem}
      doneLabel={isChanged ? 'Save and tell everyone' : 'Keep as it is'}
      onDone={save}
      onClose={onClose}
    >
      <List>
        <ListRow
          icon="place"
          title={place.name}
          hint="Choose another place"
          onPress={() => setSheet('search')}
        />
        {!('restaurantId' in place) && (
          <Button
            kind="link"
            label="Edit its address or link"
            onPress={() => setSheet('edit')}
          />
        )}
      </List>
      <Text
        variant="heading"
        color={movesTime ? 'orange' : 'text'}
        aria-live="polite"
      >
        {formatWhen(startsAt)}
      </Text>
      <Row wrap>
        {Object.entries(SHIFTS)
          .map(([label, shift]) => ({ label, at: decision.startsAt + shift }))
          .filter(({ at }) => at > now)
          .map(({ label, at }) => (
            <Chip
              key={label}
              label={label}
              lit={at === startsAt}
              onPress={() => {
                setNewTime(at === startsAt ? undefined : at);
                countShift(shifts + 1);
              }}
            />
          ))}
      </Row>
      <DateTimePicker key={shifts} initial={startsAt} onChange={setNewTime} />
      <Text variant="secondary" color="muted">
        {isSameDay(startsAt, decision.startsAt)
          ? 'On the same day, everyone’s answer stands.'
          : 'That is another day, so everyone is asked again.'}{' '}
        {whatHappensToTable(plan, movesPlace, movesTime)}
      </Text>
    </FormSheet>
  );
}
