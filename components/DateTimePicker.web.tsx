import { useState, type CSSProperties } from 'react';
import { fromManila, toManila } from '@/lib/time';
import { colors, radius, size, space, textStyles } from '@/theme';
import type { DateTimePickerProps } from './DateTimePicker';
import { Row } from './Layout';

/** The browser's own fields, which know no zone and so are read as Manila time. */
export function DateTimePicker({ initial, onChange }: DateTimePickerProps) {
  const [wallClock, setWallClock] = useState(toManila(initial));
  const [day, time] = wallClock.split('T');

  function change(typed: string) {
    setWallClock(typed);
    const isWhole = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(typed);
    onChange(isWhole ? fromManila(typed) : null);
  }

  return (
    <Row wrap>
      <input
        type="date"
        aria-label="Date"
        value={day}
        onChange={({ target }) => change(`${target.value}T${time}`)}
        style={{ ...FIELD, flexBasis: 160 }}
      />
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={({ target }) => change(`${day}T${target.value}`)}
        style={{ ...FIELD, flexBasis: 140 }}
      />
    </Row>
  );
}

const FIELD: CSSProperties = {
  flexGrow: 1,
  minWidth: 0,
  height: size.button,
  boxSizing: 'border-box',
  padding: space.md,
  border: `1px solid ${colors.inputEdge}`,
  borderRadius: radius.input,
  background: colors.input,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: 'inherit',
  fontSize: textStyles.body.fontSize,
};
