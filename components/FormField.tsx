import {
  Controller,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export type FormFieldProps<
  Values extends FieldValues,
  Checked,
> = TextFieldProps & {
  control: Control<Values, unknown, Checked>;
  name: Path<Values>;
};

/** A TextField bound to a form. Its own error comes before `problem`. */
export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  problem,
  ...rest
}: FormFieldProps<Values, Checked>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          problem={fieldState.error?.message ?? problem}
          {...rest}
        />
      )}
    />
  );
}
