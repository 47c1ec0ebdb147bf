import { useState } from 'react';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/List';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { REMINDERS } from '@/lib/outings/calendar';
import { deviceCalendar } from '@/services/calendar';
import { useCalendarDefault } from './useCalendar';

const DESTINATIONS = [
  { value: 'calendar', label: 'My calendar' },
  { value: 'file', label: 'An .ics file' },
] as const;

export function CalendarSettingRow() {
  const [setting, save] = useCalendarDefault();
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  const direct = deviceCalendar && setting.to === 'calendar';
  const reminder = REMINDERS.find(
    ({ minutes }) => minutes > 0 && minutes === setting.reminderMinutes,
  );
  return (
    <>
      <ListRow
        icon="event"
        title="Calendar default"
        hint={[
          direct ? 'My calendar' : 'An .ics file',
          reminder ? `alert ${reminder.label} before` : 'no alert',
        ].join(', ')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <Sheet
          title="Calendar default"
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          {deviceCalendar && (
            <>
              <Text variant="strong">Add outings to</Text>
              <Segmented
                label="Add outings to"
                choices={DESTINATIONS}
                value={setting.to}
                onChange={(to) => save({ ...setting, to })}
              />
            </>
          )}
          <Text variant="secondary" color="muted">
            {direct
              ? '“Add to calendar” puts the outing in this phone’s default calendar.'
              : '“Add to calendar” gives you an .ics file, which any calendar app can open.'}
          </Text>
          <Text variant="strong">Alert before the outing</Text>
          <Segmented<number>
            label="Alert before the outing"
            choices={REMINDERS.map(({ minutes, label }) => ({
              value: minutes,
              label,
            }))}
            value={setting.reminderMinutes}
            onChange={(reminderMinutes) =>
              save({ ...setting, reminderMinutes })
            }
          />
        </Sheet>
      )}
    </>
  );
}
