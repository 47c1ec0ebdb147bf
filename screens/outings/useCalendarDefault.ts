import { useSavedState } from '@/hooks/useSavedState';
import {
  FIRST_CALENDAR_DEFAULT,
  type CalendarDefault,
} from '@/lib/outings/calendar';

export function useCalendarDefault() {
  const [saved, save] = useSavedState<CalendarDefault>('calendar');
  return [saved ?? FIRST_CALENDAR_DEFAULT, save] as const;
}
