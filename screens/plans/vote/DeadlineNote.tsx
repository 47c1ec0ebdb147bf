import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { memberName } from '@/lib/groups/group';
import { keyOfPlan } from '@/lib/plans/plan';
import { findDeadlineClash } from '@/lib/plans/schedule';
import { pairingsOf, takesBallots } from '@/lib/plans/voting';
import { formatDayAndClock, formatWhen } from '@/lib/time';
import { toastDone } from '@/utils/toasts';
import { DeadlineSheet } from '../DeadlineSheet';
import type { PlanView } from '../planView';

function ClashNote({
  plan,
  now,
  organizing,
}: PlanView & { organizing: boolean }) {
  const setDeadline = useCommand('setDeadline');
  const clash = findDeadlineClash(plan, now);
  if (!clash) return null;
  const { date, closeAt } = clash;

  async function closeSooner(voteDeadline: number) {
    const { ok } = await setDeadline.run({ ...keyOfPlan(plan), voteDeadline });
    if (ok) toastDone(`Voting now closes ${formatWhen(voteDeadline)}.`);
  }

  return (
    <>
      <Banner
        tone={organizing ? 'amber' : 'sky'}
        message={`${formatDayAndClock(date.startsAt)} comes before the deadline, so it can win only if voting closes sooner.`}
      />
      {organizing && closeAt !== null && (
        <Button
          small
          kind="tinted"
          tone="amber"
          label="Close an hour before it"
          busy={setDeadline.busy}
          onPress={() => closeSooner(closeAt)}
        />
      )}
    </>
  );
}

/** Speaks up only when the deadline has passed, or stands in a date's way. */
export function DeadlineNote(view: PlanView) {
  const { group, plan, now } = view;
  const organizing = useSession().uid === plan.organizerId;
  const [extending, setExtending] = useState(false);
  if (takesBallots(plan, now) && !extending)
    return <ClashNote {...view} organizing={organizing} />;

  const isEmpty = pairingsOf(plan).length === 0;
  const next = !organizing
    ? `${memberName(group, plan.organizerId)} will pick an option or extend the deadline.`
    : isEmpty
      ? 'Add a place and a date to pick from, or give people more time.'
      : 'Pick an option, or give people more time.';
  return (
    <>
      {plan.awaitingPick || isEmpty ? (
        <Banner
          tone="amber"
          message={`Voting closed with ${isEmpty ? 'nothing to vote on' : 'no winner'}. ${next}`}
        />
      ) : (
        <Banner
          icon="hourglass-empty"
          message="Voting has closed. The result is on its way."
        />
      )}
      {organizing && plan.awaitingPick && (
        <Button
          small
          kind="tinted"
          tone="amber"
          label="Extend voting"
          onPress={() => setExtending(true)}
        />
      )}
      {extending && (
        <DeadlineSheet view={view} onClose={() => setExtending(false)} />
      )}
    </>
  );
}
