import { useImperativeHandle, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { isSum, parseAmount } from '@/lib/bills/amount';
import { formatPesos } from '@/lib/money';
import { colors, radius, space } from '@/theme';
import type { FormFieldProps } from './FormField';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

const KEYS = [
  { sign: '+', name: 'Plus' },
  { sign: '×', name: 'Times' },
];

type Props = TextFieldProps & {
  value: string;
  onChangeText(typed: string): void;
};

/** Pesos, or a sum of them. It has its own + and ×, which a phone's number pad lacks. */
export function AmountField({ ref, hint, selectTextOnFocus, ...rest }: Props) {
  const { value, onChangeText } = rest;
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => input.current,
  );
  const read = parseAmount(value);

  function type(sign: string) {
    onChangeText(value + sign);
    // After the render, or focusing would select what is typed so far.
    requestAnimationFrame(() => input.current?.focus());
  }

  return (
    <TextField
      ref={input}
      placeholder="₱0.00"
      inputMode="decimal"
      selectTextOnFocus={selectTextOnFocus && !isSum(value)}
      hint={
        isSum(value) && 'centavos' in read
          ? `That is ${formatPesos(read.centavos)}.`
          : hint
      }
      trailing={KEYS.map(({ sign, name }) => (
        <Touchable
          key={sign}
          aria-label={name}
          disabled={!/\d$/.test(value)}
          onPress={() => type(sign)}
        >
          <Text variant="heading" color="sky" centered style={styles.key}>
            {sign}
          </Text>
        </Touchable>
      ))}
      {...rest}
    />
  );
}

export function FormAmountField<Values extends FieldValues, Checked>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Checked>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <AmountField
      selectTextOnFocus
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      problem={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  key: {
    marginRight: space.sm,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: colors.wash,
  },
});
