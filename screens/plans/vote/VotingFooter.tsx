import isEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import type { Person } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import type { Plan } from '@/lib/plans/plan';
import { voterIdsOf } from '@/lib/plans/voting';
import { formatDayAndClock, formatWhen, type Instant } from '@/lib/time';
import { colors } from '@/theme';
import { Faces, facesOf, nameSome } from '../People';
import { useVotes, type PlanView } from '../planView';
import { CloseSheet, PickSheet } from './SettlingSheets';

const SettlingButtons = memo(function SettlingButtons({
  waiting,
  ...view
}: PlanView & { waiting: number }) {
  const [sheet, setSheet] = useState<'pick' | 'close' | null>(null);
  const closeSheet = () => setSheet(null);
  const mustPick = view.plan.awaitingPick;
  return (
    <Row>
      <Button
        grow
        small
        kind={mustPick ? 'solid' : 'quiet'}
        label="Pick one"
        onPress={() => setSheet('pick')}
      />
      {!mustPick && (
        <Button
          grow
          small
          label="Close voting"
          onPress={() => setSheet('close')}
        />
      )}
      {sheet === 'pick' && <PickSheet view={view} onClose={closeSheet} />}
      {sheet === 'close' && (
        <CloseSheet view={view} waiting={waiting} onClose={closeSheet} />
      )}
    </Row>
  );
});

type LeaderProps = { plan: Plan; name?: string; startsAt?: Instant };

/** Leaves out a place or date that every option shares. */
const Leader = memo(function Leader({ plan, name, startsAt }: LeaderProps) {
  const [what, when] = startsAt
    ? [
        (plan.restaurants.length > 1 || plan.dates.length === 1) && name,
        plan.dates.length > 1 && formatDayAndClock(startsAt),
      ].filter(Boolean)
    : [];
  return (
    <Row>
      <Icon
        name={what ? 'star' : 'star-border'}
        color={what ? colors.star : colors.muted}
      />
      <Text variant="label" grow numberOfLines={2}>
        {what ? `Leading: ${what}` : 'Nothing leads yet'}
      </Text>
      <Text variant="caption" color="muted">
        {what ? when : 'The most votes wins'}
      </Text>
    </Row>
  );
});

type WaitingForProps = { faces: Person[]; waiting: number; voters: number };

const WaitingFor = memo(function WaitingFor({
  faces,
  waiting,
  voters,
}: WaitingForProps) {
  const { uid } = useSession();
  return (
    <Row>
      {waiting > 0 ? (
        <Faces people={faces} size={20} />
      ) : (
        <Icon name="check-circle" color={colors.mint} />
      )}
      <Text
        variant="pill"
        color={waiting > 0 ? 'amber' : 'mint'}
        grow
        numberOfLines={1}
      >
        {waiting > 0
          ? `Waiting for ${nameSome(faces, waiting, uid, 'you')}`
          : 'Everyone has answered'}
      </Text>
      <Text variant="caption" color="muted" figures>
        {voters - waiting} of {voters}
      </Text>
    </Row>
  );
}, isEqual);

/** The leader and who is missing, always in view, over the organizer's ways to settle. */
export function VotingFooter(view: PlanView) {
  const { group, plan } = view;
  const { uid } = useSession();
  const { ballots, leader, answers } = useVotes(view);
  if (ballots.status !== 'ready')
    return (
      <Text variant="secondary" color="muted" centered>
        The deadline is {formatWhen(plan.voteDeadline)}.
      </Text>
    );
  const waiting = answers.waiting.length;
  return (
    <>
      <Column gap="xs" accessible testID="leader">
        <Leader
          plan={plan}
          name={leader?.restaurant.name}
          startsAt={leader?.date.startsAt}
        />
        <WaitingFor
          faces={facesOf(group, answers.waiting, uid)}
          waiting={waiting}
          voters={voterIdsOf(group).length}
        />
      </Column>
      {plan.organizerId === uid && (
        <SettlingButtons {...view} waiting={waiting} />
      )}
    </>
  );
}
