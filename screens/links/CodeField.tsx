import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/TextField';
import { CODE_LENGTH } from '@/lib/groups/invite';
import { isHalfTyped, isInvite, readInvite } from '@/lib/groups/readInvite';
import { textStyles } from '@/theme';

type Props = {
  value: string;
  onChange(text: string): void;
  /** What the server said against it. */
  refusal?: string;
  autoFocus: boolean;
};

/** Has no length limit, so that it can take a whole pasted message. */
export function CodeField({ value, onChange, refusal, autoFocus }: Props) {
  const [submitted, setSubmitted] = useState<string>();
  const reading = readInvite(value);
  const unreadable =
    !isInvite(reading) && (submitted === value || !isHalfTyped(value));
  return (
    <TextField
      label="Invite code"
      hint={`Type the ${CODE_LENGTH} characters, or paste the link or the whole message.`}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={() => setSubmitted(value)}
      problem={unreadable ? reading.problem : refusal}
      autoFocus={autoFocus}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      style={[styles.field, value.length < 2 * CODE_LENGTH && styles.code]}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 64 },
  code: {
    fontSize: textStyles.display.fontSize,
    fontWeight: textStyles.code.fontWeight,
    letterSpacing: textStyles.code.letterSpacing,
    textAlign: 'center',
  },
});
