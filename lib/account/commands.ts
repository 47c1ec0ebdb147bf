import { z } from 'zod/v3';
import { command } from '../command';
import { codeField, emailField } from './fields';

export const accountCommands = {
  /** Unless `mailed`, a recent email stands. With `backup`, only its backup code will do. */
  sendSignInCode: command<{ mailed: boolean; backup: boolean }>()(
    z.object({ email: emailField }),
    { open: true },
  ),
  checkSignInCode: command<{ link: string }>()(
    z.object({ email: emailField, code: codeField }),
    { open: true },
  ),
  keepAppleToken: command()(
    z.object({ authorizationCode: z.string().min(1).max(1000) }),
  ),
  deleteAccount: command()(z.object({ confirmed: z.literal(true) })),
  /** Deletes a sign-in that has no profile, and never an account. */
  discardSignIn: command()(z.object({ confirmed: z.literal(true) })),
};
