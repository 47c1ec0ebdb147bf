import { useRef } from 'react';
import { calendarEventOf } from '@/lib/outings/calendar';
import type { Decision, Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { backend } from '@/services/backend';
import { deviceCalendar } from '@/services/calendar';
import { shareCalendarFile } from '@/services/calendarFile';
import { toastDone, toastError } from '@/utils/toasts';
import { useCalendarDefault } from './useCalendarDefault';

const OUTCOMES = {
  added: 'Added to your calendar.',
  moved: 'Updated in your calendar.',
  present: 'This is already in your calendar.',
};

export function useAddToCalendar(plan: WithId<Plan>, decision: Decision) {
  const [{ to, reminderMinutes }] = useCalendarDefault();
  // A second tap would not yet find the first one's entry.
  const adding = useRef(false);

  return async () => {
    if (adding.current) return;
    adding.current = true;
    const event = calendarEventOf(plan, decision, {
      publicUrl: backend().config.publicUrl,
      reminderMinutes,
    });
    try {
      const outcome = to === 'calendar' && (await deviceCalendar?.add(event));
      if (outcome && outcome !== 'unavailable') toastDone(OUTCOMES[outcome]);
      else await shareCalendarFile(event);
    } catch (error) {
      toastError(error);
    } finally {
      adding.current = false;
    }
  };
}
