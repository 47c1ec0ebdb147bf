import { useImperativeHandle, useRef } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { isSum, parseAmount } from '@/lib/bills/amount';
import { formatPesos } from '@/lib/money';
import { colors } from '@/theme';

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

  const key = { color: colors.muted, disabled: !/\d$/.test(value) };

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
      trailing={
        <>
          <IconButton
            icon="add"
            label="Plus"
            {...key}
            onPress={() => type('+')}
          />
          <IconButton
            icon="close"
            label="Times"
            {...key}
            onPress={() => type('×')}
          />
        </>
      }
      {...rest}
    />
  );
}

type FormProps<Values extends FieldValues, Checked> = TextFieldProps & {
  control: Control<Values, unknown, Checked>;
  name: Path<Values>;
};

export function FormAmountField<Values extends FieldValues, Checked>({
  control,
  name,
  ...rest
}: FormProps<Values, Checked>) {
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
