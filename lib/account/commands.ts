import { z } from 'zod/v3';
import { command } from '../command';
import { codeField, emailField } from './fields';

export const accountCommands = {
  sendSignInCode: command()(z.object({ email: emailField }), { open: true }),
  checkSignInCode: command<{ link: string }>()(
    z.object({ email: emailField, code: codeField }),
    { open: true },
  ),
  keepAppleToken: command()(
    z.object({ authorizationCode: z.string().min(1).max(1000) }),
  ),
  deleteAccount: command()(z.object({ confirmed: z.literal(true) })),
};
