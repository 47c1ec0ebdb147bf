import { z } from 'zod/v3';
import { planPath } from '../paths';
import { addressOf } from '../plans/place';
import { keyOfPlan, type Decision, type Plan } from '../plans/plan';
import type { WithId } from '../refs';
import { HOUR, type Instant } from '../time';

const MEAL_LENGTH = 2 * HOUR;

export const REMINDERS = [
  { minutes: 0, label: 'None' },
  { minutes: 60, label: '1 hour' },
  { minutes: 120, label: '2 hours' },
  { minutes: 1440, label: '1 day' },
] as const;

/** What "Add to calendar" does on one device. */
export const calendarDefaultSchema = z.object({
  to: z.enum(['calendar', 'file']),
  /** Zero for no reminder. */
  reminderMinutes: z.number(),
});
export type CalendarDefault = z.infer<typeof calendarDefaultSchema>;

export const FIRST_CALENDAR_DEFAULT: CalendarDefault = {
  to: 'calendar',
  reminderMinutes: 120,
};

export type CalendarEvent = {
  /** With `sequence`, lets a calendar replace its copy of a plan that has moved. */
  uid: string;
  sequence: number;
  title: string;
  location: string;
  startsAt: Instant;
  endsAt: Instant;
  /** Opens the plan. */
  link: string;
  /** The plan's note, then the link. */
  description: string;
  reminderMinutes: number;
};

export function calendarEventOf(
  plan: WithId<Plan>,
  { restaurant, startsAt }: Decision,
  {
    publicUrl,
    reminderMinutes,
  }: { publicUrl: string; reminderMinutes: number },
): CalendarEvent {
  const link = publicUrl + planPath(keyOfPlan(plan));
  return {
    uid: `${plan.id}@salusalo`,
    sequence: plan.revision,
    title: plan.title,
    location: [restaurant.name, addressOf(restaurant)]
      .filter(Boolean)
      .join(', '),
    startsAt,
    endsAt: startsAt + MEAL_LENGTH,
    link,
    description: plan.note ? `${plan.note}\n\n${link}` : link,
    reminderMinutes,
  };
}
