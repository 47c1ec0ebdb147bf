import crc16 from 'crc/calculators/crc16ccitt';
import { amountToPaste } from '../ledger/paymentDetails';
import type { Centavos } from '../money';

// QR Ph is a profile of EMVCo's merchant-presented code: fields of a 2-digit tag, a 2-digit length and a value.
const TAG = {
  format: '00',
  initiation: '01',
  currency: '53',
  amount: '54',
  name: '59',
  checksum: '63',
} as const;
const PESOS = '608';
// GCash ignores the amount in a code that is marked for reuse.
const FOR_ONE_PAYMENT = '12';
const LONGEST_PAYLOAD = 512;
const LONGEST_AMOUNT = 13;

const NOT_QR_PH = 'That is not a QR Ph code.';

/** `text` is the field as it was written, tag and length included. */
type Field = { tag: string; value: string; text: string };

type Problem = { problem: string };

const utf8 = (text: string) => new TextEncoder().encode(text);

const checksumOf = (text: string) =>
  crc16(utf8(text)).toString(16).toUpperCase().padStart(4, '0');

const write = (tag: string, value: string) =>
  tag + String(value.length).padStart(2, '0') + value;

function split(payload: string, sizeOf: (character: string) => number) {
  const fields: Field[] = [];
  for (let rest = payload; rest;) {
    const [head, tag, length] = /^(\d\d)(\d\d)/.exec(rest) ?? [];
    if (!tag) return null;
    let value = '';
    let missing = Number(length);
    for (const character of rest.slice(4)) {
      if (missing <= 0) break;
      value += character;
      missing -= sizeOf(character);
    }
    if (missing !== 0 || fields.some((field) => field.tag === tag)) return null;
    fields.push({ tag, value, text: head + value });
    rest = rest.slice(4 + value.length);
  }
  return fields.at(-1)?.tag === TAG.checksum ? fields : null;
}

/** A payload's fields, if every part of it is understood. */
export function readPayload(
  payload: string,
): { fields: Field[]; name: string | undefined } | Problem {
  if (
    payload.length > LONGEST_PAYLOAD ||
    /[\p{C}\p{Zl}\p{Zp}\uFFFD]/u.test(payload)
  )
    return { problem: NOT_QR_PH };
  // Wallets differ on whether a length counts characters or bytes, which matters for a name such as Peña.
  const fields =
    split(payload, () => 1) ??
    split(payload, (character) => utf8(character).length);
  if (fields?.[0]?.text !== write(TAG.format, '01'))
    return { problem: NOT_QR_PH };
  const valueOf = (tag: string) =>
    fields.find((field) => field.tag === tag)?.value;

  if (valueOf(TAG.checksum)?.toUpperCase() !== checksumOf(payload.slice(0, -4)))
    return { problem: 'That code is damaged: its checksum does not match.' };
  if (valueOf(TAG.currency) !== PESOS)
    return { problem: 'That code is not for pesos.' };
  if (!fields.some(({ tag }) => tag >= '02' && tag <= '51'))
    return { problem: 'That code names no account.' };
  return { fields, name: valueOf(TAG.name) };
}

/** The owner's code for one payment of `amount`, with every other field kept byte for byte. */
export function withAmount(
  payload: string,
  amount: Centavos,
): { payload: string } | Problem {
  if (!Number.isSafeInteger(amount) || amount <= 0)
    return {
      problem: 'The amount must be a whole number of centavos above 0.',
    };
  const figure = amountToPaste(amount);
  if (figure.length > LONGEST_AMOUNT)
    return { problem: 'That amount is too large for a QR Ph code.' };
  const code = readPayload(payload);
  if ('problem' in code) return code;

  const replaced: string[] = [TAG.initiation, TAG.amount, TAG.checksum];
  const following: Record<string, string> = {
    [TAG.format]: write(TAG.initiation, FOR_ONE_PAYMENT),
    [TAG.currency]: write(TAG.amount, figure),
  };
  const body = code.fields
    .filter(({ tag }) => !replaced.includes(tag))
    .map(({ tag, text }) => text + (following[tag] ?? ''))
    .concat(`${TAG.checksum}04`)
    .join('');
  return { payload: body + checksumOf(body) };
}
