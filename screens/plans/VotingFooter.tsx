import { memo, useState } from 'react';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { membersByAnswer } from '@/lib/plans/ballot';
import { formatDayAndClock, formatWhen, type Instant } from '@/lib/time';
import { colors } from '@/theme';
import { CloseSheet, PickSheet } from './SettlingSheets';
import { useVotes, type PlanView } from './useVotes';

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
        kind={mustPick ? 'solid' : 'quiet'}
        label="Pick one"
        onPress={() => setSheet('pick')}
      />
      {!mustPick && (
        <Button grow label="Close voting" onPress={() => setSheet('close')} />
      )}
      {sheet === 'pick' && <PickSheet view={view} onClose={closeSheet} />}
      {sheet === 'close' && (
        <CloseSheet view={view} waiting={waiting} onClose={closeSheet} />
      )}
    </Row>
  );
});

type StandingProps = {
  name?: string;
  startsAt?: Instant;
  waiting: number;
  members: number;
};

const Standing = memo(function Standing({
  name,
  startsAt,
  waiting,
  members,
}: StandingProps) {
  return (
    <Row accessible testID="leader">
      <Icon
        name={name ? 'star' : 'star-border'}
        size={24}
        color={name ? colors.star : colors.muted}
      />
      <Column gap="none" grow>
        <Text variant="label" numberOfLines={1}>
          {name ? `Leading: ${name}` : 'Nothing leads yet'}
        </Text>
        <Text variant="caption" color="muted">
          {startsAt ? formatDayAndClock(startsAt) : 'The most votes wins'}
        </Text>
      </Column>
      <Column gap="none" centered>
        <Text variant="label" color={waiting > 0 ? 'text' : 'mint'} figures>
          {members - waiting} of {members}
        </Text>
        <Text variant="caption" color="muted">
          answered
        </Text>
      </Column>
    </Row>
  );
});

/** The leader and the turnout, always in view, over the organizer's ways to settle. */
export function VotingFooter(view: PlanView) {
  const { group, plan } = view;
  const { uid } = useSession();
  const { ballots, leader } = useVotes(view);
  if (ballots.status !== 'ready')
    return (
      <Text variant="secondary" color="muted" centered>
        The deadline is {formatWhen(plan.voteDeadline)}.
      </Text>
    );
  const members = group.memberIds.length;
  const waiting = membersByAnswer(plan, ballots.data, group.memberIds).waiting
    .length;
  return (
    <>
      <Standing
        name={leader?.restaurant.name}
        startsAt={leader?.date.startsAt}
        waiting={waiting}
        members={members}
      />
      {plan.organizerId === uid && (
        <SettlingButtons {...view} waiting={waiting} />
      )}
    </>
  );
}
