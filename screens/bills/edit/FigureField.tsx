import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import type { Figure } from '@/lib/bills/fields';
import { readFigure, type TypedFigure } from '@/lib/bills/forms';
import { formatPesos, type Centavos } from '@/lib/money';
import { AmountField } from '../AmountField';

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
  const field = {
    hint:
      'rate' in figure ? `That is ${formatPesos(price(figure))}.` : undefined,
    autoFocus: true,
    selectTextOnFocus: true,
    value: value.typed,
    problem,
    onChangeText: (typed: string) => onChange({ ...value, typed }),
    onSubmitEditing: () => onSubmit(),
  };
  return (
    <>
      <Segmented
        label="Unit"
        choices={UNITS}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
      {value.unit === 'pesos' ? (
        <AmountField label="Amount" {...field} />
      ) : (
        <TextField
          label="Percentage"
          placeholder="0%"
          inputMode="decimal"
          {...field}
        />
      )}
    </>
  );
}
