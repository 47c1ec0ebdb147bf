import { parseAmount } from '@/lib/bills/amount';
import type { Trial } from '..';

export const trial: Trial = (texts) => texts.map((text) => parseAmount(text));
