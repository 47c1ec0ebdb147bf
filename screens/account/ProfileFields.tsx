import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { FormField } from '@/components/FormField';
import { optionalPhoneField } from '@/lib/account/phone';
import { displayNameField } from '@/lib/account/user';

export const profileForm = z.object({
  displayName: displayNameField,
  phone: optionalPhoneField,
});

type Props = {
  form: UseFormReturn<
    z.input<typeof profileForm>,
    unknown,
    z.output<typeof profileForm>
  >;
  onSubmit(): void;
};

export function ProfileFields({ form: { control }, onSubmit }: Props) {
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        hint="Shown to your groups and on your reviews."
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="For a restaurant to reach you about a booking."
        placeholder="0917 123 4567"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
