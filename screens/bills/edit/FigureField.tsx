import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import type { Figure } from '@/lib/bills/fields';
import { readFigure, type TypedFigure } from '@/lib/bills/forms';
import { formatPesos, type Centavos } from '@/lib/money';

const UNITS = [
  { value: 'pesos', label: 'Pesos' },
  { value: 'percent', label: 'Percent' },
] as const;

type Props = {
  value: TypedFigure;
  onChange(value: TypedFigure): void;
  price(figure: Figure): Centavos;
  problem?: string;
  onSubmit(): void;
};

/** An amount or a percentage. The unit is a control, since a keypad has no % key. */
export function FigureField({
  value,
  onChange,
  price,
  problem,
  onSubmit,
}: Props) {
  const figure = readFigure(value);
  return (
    <>
      <Segmented
        label="Unit"
        choices={UNITS}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
      <TextField
        label={value.unit === 'pesos' ? 'Amount' : 'Percentage'}
        placeholder={value.unit === 'pesos' ? '₱0.00' : '0%'}
        hint={
          'rate' in figure
            ? `That is ${formatPesos(price(figure))}.`
            : undefined
        }
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        value={value.typed}
        problem={problem}
        onChangeText={(typed) => onChange({ ...value, typed })}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
