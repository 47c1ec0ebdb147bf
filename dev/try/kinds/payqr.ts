import { existsSync, readFileSync } from 'node:fs';
import { findPayload } from '@/functions/payqr/findPayload';
import { withAmount } from '@/lib/payqr/payload';
import type { Trial } from '..';

const isFile = (code: string) =>
  /\.(png|jpe?g|webp)$/i.test(code) || existsSync(code);

export const trial: Trial = async function* ([centavos = '', ...codes]) {
  if (codes.length === 0)
    throw new Error('Usage: npm run -s try -- payqr CENTAVOS CODE…');
  const amount = /^\d+$/.test(centavos) ? Number(centavos) : NaN;
  for (const code of codes) {
    try {
      const found = isFile(code)
        ? await findPayload(readFileSync(code))
        : { payload: code.trim() };
      yield 'payload' in found ? withAmount(found.payload, amount) : found;
    } catch (error) {
      yield { problem: (error as Error).message };
    }
  }
};
