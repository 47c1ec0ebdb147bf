import { functionUrl } from '@/dev/stack/place';

const encode = (part) =>
  Buffer.from(JSON.stringify(part)).toString('base64url');

/** Sends a command to the functions emulator, which accepts a token with no signature. */
export const callOverHttp = (callable, claims, name, input) =>
  fetch(functionUrl(callable), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${encode({ alg: 'none' })}.${encode(claims)}.`,
    },
    body: JSON.stringify({
      data: { name, requestId: crypto.randomUUID(), input },
    }),
  });
