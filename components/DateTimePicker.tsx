import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { MANILA_OFFSET, MINUTE, type Instant } from '@/lib/time';
import { colors } from '@/theme';

export type DateTimePickerProps = {
  initial: Instant;
  /** Null while a browser's fields are half filled in. */
  onChange(value: Instant | null): void;
};

/** A date and time in Manila, wherever the phone is. */
export function DateTimePicker({ initial, onChange }: DateTimePickerProps) {
  const [date, setDate] = useState(new Date(initial));
  // Inline: the patch that lets this library launch on iOS is reported to break its modal.
  return (
    <DatePicker
      date={date}
      onDateChange={(chosen) => {
        setDate(chosen);
        onChange(chosen.getTime());
      }}
      timeZoneOffsetInMinutes={MANILA_OFFSET / MINUTE}
      minuteInterval={5}
      theme="dark"
      dividerColor={colors.orange}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
