import { z } from 'zod/v3';
import { optionalPhoneField } from './phone';
import { displayNameField } from './user';

export const profileForm = z.object({
  displayName: displayNameField,
  phone: optionalPhoneField,
});
