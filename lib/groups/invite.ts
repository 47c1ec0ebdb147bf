import { z } from 'zod/v3';
import type { Landing } from '../paths';

/** Douglas Crockford's base 32: without I, L, O and U. */
export const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 6;
/** 130 bits. */
export const TOKEN_LENGTH = 26;
/** Long enough to hold 128 bits, and safe as a document's id. */
export const TOKEN_SHAPE = /^[a-z\d][\w-]{21,63}$/i;

export const NOT_VALID = 'Code not valid';
export const ASK_AGAIN =
  'The invite may have been replaced. Ask someone in the group for a new one.';

export const inviteSchema = z.object({ code: z.string(), token: z.string() });

/** A group's one invite, in both forms. */
export type InviteSecrets = z.infer<typeof inviteSchema>;

export type Invite = { code: string } | ({ token: string } & Landing);

export const secretOf = (invite: Invite) =>
  'code' in invite ? invite.code : invite.token;

export const isCode = (codeOrToken: string) =>
  codeOrToken.length === CODE_LENGTH;

/** True of every invite, so that no word and no number is one. */
export const mixesLettersAndDigits = (text: string) =>
  /\d/.test(text) && /[a-z]/i.test(text);

/** `randomBelow` must be cryptographically strong. */
export function drawInvite(
  randomBelow: (bound: number) => number,
): InviteSecrets {
  function draw(length: number): string {
    const text = Array.from(
      { length },
      () => ALPHABET[randomBelow(ALPHABET.length)],
    ).join('');
    return mixesLettersAndDigits(text) ? text : draw(length);
  }
  return { code: draw(CODE_LENGTH), token: draw(TOKEN_LENGTH).toLowerCase() };
}
