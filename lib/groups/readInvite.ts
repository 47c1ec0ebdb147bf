import { LANDING_KEYS, type Landing } from '../paths';
import {
  ALPHABET,
  CODE_LENGTH,
  isCode,
  mixesLettersAndDigits,
  NOT_VALID,
  secretOf,
  TOKEN_LENGTH,
  type Invite,
} from './invite';

type InviteReading = Invite | { problem: string };

const LONGEST_PASTE = 10_000;

// Whatever a group or bill is called, its name is never the invite.
const SHARED_NAME = /[“"].{0,80}[”"] on Salusalo/giu;
const TOKEN = new RegExp(`^[${ALPHABET}]{${TOKEN_LENGTH}}`, 'i');
const INVISIBLE = /\p{Cf}/gu;
const DASHES = /[\p{Pd}−ー]/gu;
const LINK = /(?:^|\/)j\/([\w-]*[a-z0-9])(?:\/?(\?\S*))?/gi;
const ALONE = /^[^\p{L}\d]*((?:[a-z\d][\s._-]*){5}[a-z\d])[^\p{L}\d]*$/iu;
// In threes, pairs or single characters: K70 M1P, K7-0M-1P, K 7 0 M 1 P.
const GROUPED = /\w{3}[ -]{0,3}\w{3}|(?:\w\w-){2}\w\w|(?:\w[ -]){5}\w/;
const LABELLED = new RegExp(
  `\\bcode(?: is| ay)?[\\W_]{1,6}(${GROUPED.source})(?![a-z\\d])`,
  'gi',
);
const WORD = /[\p{L}\d]+(?:-[\p{L}\d]+)*/gu;
const OTHER_ADDRESS = /[@/]|\w\.\w/;
// Six characters that a chat is likelier to hold for another reason: Team42, 1230pm, PHP500.
const EVERYDAY = /^[A-Z][a-z]{2,}\d+$|^\d+([ap]m|[AP]M|pax)$|^(P|PHP|php)\d+$/;

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found = '']) => found);

function asCode(typed: string): InviteReading {
  const code = typed
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return isCode(code) && [...code].every((each) => ALPHABET.includes(each))
    ? { code }
    : { problem: NOT_VALID };
}

function landingIn(query: string): Landing {
  const found = LANDING_KEYS.flatMap((key) =>
    captures(query, new RegExp(`[?&]${key}=([a-z0-9]+)`, 'gi')).map((id) => [
      key,
      id,
    ]),
  );
  return Object.fromEntries(found);
}

/** The token that these characters start with, as it was drawn. */
const tokenIn = (text: string) => TOKEN.exec(text)?.[0].toLowerCase();

function readLink([, secret = '', query = '']: string[]): InviteReading {
  const token = tokenIn(secret);
  if (token) return { token, ...landingIn(query) };
  return isCode(secret)
    ? asCode(secret)
    : { problem: 'That link is not complete. Copy all of it and try again.' };
}

const wholeLinks = (text: string) =>
  [...text.matchAll(LINK)]
    .filter(([, secret = '']) => isCode(secret) || tokenIn(secret) === secret)
    .map(readLink);

/** Also those in capitals, or run on into the next word. */
const anyLinks = (text: string) => [...text.matchAll(LINK)].map(readLink);

function wholeText(text: string): InviteReading[] {
  const [, code] = ALONE.exec(text) ?? [];
  if (code) return [asCode(code)];
  const token = text.length === TOKEN_LENGTH && tokenIn(text);
  return token && mixesLettersAndDigits(token) ? [{ token }] : [];
}

/** After the word "code", if it stands out from prose as "code please" does not. */
function labelledCodes(text: string): InviteReading[] {
  const inCapitals = (words: string) => !/[a-km-z]/.test(words);
  return captures(text, LABELLED)
    .filter(
      (typed) => /\d/.test(typed) || (inCapitals(typed) && !inCapitals(text)),
    )
    .map(asCode);
}

const looseCodes = (text: string) =>
  text
    .split(/\s/)
    .filter((part) => !OTHER_ADDRESS.test(part))
    .flatMap((part) => part.match(WORD) ?? [])
    .filter((word) => /^[a-z\d]{3}-?[a-z\d]{3}$/i.test(word))
    .filter((word) => mixesLettersAndDigits(word) && !EVERYDAY.test(word))
    .map(asCode);

const SUREST_FIRST = [
  wholeLinks,
  wholeText,
  labelledCodes,
  anyLinks,
  looseCodes,
];

/** Too short yet to be told that it is wrong. */
export const isHalfTyped = (typed: string) =>
  typed.replace(/[^\p{L}\p{N}]/gu, '').length < CODE_LENGTH;

export const isInvite = (reading: InviteReading): reading is Invite =>
  !('problem' in reading);

function read(pasted: string, finders: typeof SUREST_FIRST): InviteReading {
  if (pasted.length > LONGEST_PASTE)
    return { problem: 'That is too long. Paste only the code or the link.' };
  const text = pasted
    .replace(SHARED_NAME, ' ')
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    // Messenger and mail filters wrap a link inside one of their own.
    .replace(/%(2F|3F|3D|26)/gi, decodeURIComponent)
    .trim();

  const readings = finders.map((find) => find(text));
  for (const invites of readings.map((found) => found.filter(isInvite))) {
    if (new Set(invites.map(secretOf)).size > 1)
      return { problem: 'That holds more than one invite. Paste just one.' };
    if (invites[0]) return invites[0];
  }
  return (
    readings.flat()[0] ?? {
      problem: `Enter the ${CODE_LENGTH} letters and digits of the code, or paste the link.`,
    }
  );
}

/** Finds the one invite in whatever was typed, pasted or opened. */
export const readInvite = (pasted: string) => read(pasted, SUREST_FIRST);

/** The code in a message, for when the server says that its link has been replaced. */
export const readCode = (pasted: string) =>
  read(pasted, [labelledCodes, looseCodes]);
