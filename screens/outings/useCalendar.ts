import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod/v3';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { useSavedState } from '@/hooks/useSavedState';
import { logError } from '@/lib/log';
import {
  calendarDefaultSchema,
  calendarEventOf,
  FIRST_CALENDAR_DEFAULT,
} from '@/lib/outings/calendar';
import { isUpcoming } from '@/lib/outings/outing';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { deviceCalendar, shareCalendarFile } from '@/services/calendar';
import { toastDone, toastError } from '@/utils/toasts';

const OUTCOMES = {
  added: 'Added to your calendar.',
  moved: 'Updated in your calendar.',
  present: 'This is already in your calendar.',
};

const MOST_REMEMBERED = 50;

/** The plans that this device has put in a calendar, as they were then. */
const copiesSchema = z.array(
  calendarDefaultSchema
    .pick({ to: true })
    .extend({ planId: z.string(), revision: z.number() }),
);

export function useCalendarDefault() {
  const [saved, save] = useSavedState('calendar', calendarDefaultSchema);
  return [saved ?? FIRST_CALENDAR_DEFAULT, save] as const;
}

function useCopies() {
  const [{ reminderMinutes }] = useCalendarDefault();
  const [saved, save] = useSavedState('calendarCopies', copiesSchema);
  const copies = saved ?? [];
  return {
    isOutdated: ({ id, revision }: WithId<Plan>, to?: 'calendar') =>
      copies.some(
        (copy) =>
          copy.planId === id &&
          copy.revision < revision &&
          copy.to === (to ?? copy.to),
      ),
    eventOf: (plan: WithId<Plan>) =>
      calendarEventOf(plan, plan.decision!, {
        publicUrl: backend().config.publicUrl,
        reminderMinutes,
      }),
    remember(plans: WithId<Plan>[], to: 'calendar' | 'file') {
      const others = copies.filter(({ planId }) =>
        plans.every(({ id }) => id !== planId),
      );
      const latest = plans.map(({ id, revision }) => ({
        planId: id,
        revision,
        to,
      }));
      save([...latest, ...others].slice(0, MOST_REMEMBERED));
    },
  };
}

export function useAddToCalendar(plan: WithId<Plan>) {
  const [{ to }] = useCalendarDefault();
  const { isOutdated, eventOf, remember } = useCopies();
  // A second tap would not yet find the first one's entry.
  const adding = useRef(false);

  async function add() {
    if (adding.current) return;
    adding.current = true;
    try {
      const event = eventOf(plan);
      const outcome = to === 'calendar' && (await deviceCalendar?.add(event));
      const isInCalendar = outcome && outcome !== 'unavailable';
      if (isInCalendar) toastDone(OUTCOMES[outcome]);
      else await shareCalendarFile(event);
      remember([plan], isInCalendar ? 'calendar' : 'file');
    } catch (error) {
      toastError(error);
    } finally {
      adding.current = false;
    }
  }

  return {
    label: isOutdated(plan) ? 'Update calendar' : 'Add to calendar',
    onPress: add,
  };
}

/** Moves the events that this phone has added, as their plans change. */
export function CalendarSync() {
  const plans = useOpenPlans().data ?? [];
  const { isOutdated, eventOf, remember } = useCopies();
  const outdated = plans.filter(
    (plan) => isUpcoming(plan) && isOutdated(plan, 'calendar'),
  );
  const sync = useEffectEvent(async () => {
    const followed = await Promise.all(
      outdated.map((plan) => deviceCalendar?.follow(eventOf(plan))),
    );
    remember(
      outdated.filter((_, index) => followed[index]),
      'calendar',
    );
  });
  const versions = outdated.map(({ id, revision }) => id + revision).join();
  useEffect(() => {
    if (versions)
      sync().catch((error) =>
        logError('Could not move a calendar event', error),
      );
  }, [versions]);
  return null;
}
