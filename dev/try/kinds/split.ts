import { z } from 'zod/v3';
import { splitBill } from '@/lib/bills/split';
import type { Trial } from '..';
import { readCases } from '../readCases';

const centavos = z.number().int().min(0);

const billCase = z.object({
  mode: z.enum(['equal', 'itemized']),
  diners: z.array(
    z.object({
      id: z.string(),
      name: z.string().default(''),
      treated: z.boolean().optional(),
      coveredBy: z.string().optional(),
    }),
  ),
  items: z
    .array(
      z.object({
        id: z.string().default(''),
        label: z.string(),
        qty: z.number().int().min(1),
        total: centavos,
        claims: z.record(
          z.union([z.literal('share'), z.number().int().min(0)]),
        ),
      }),
    )
    .default([]),
  subtotal: centavos,
  serviceCharge: centavos.default(0),
  tax: centavos.default(0),
  taxIncluded: z.boolean().default(true),
  tip: centavos.default(0),
  discounts: z
    .array(z.object({ amount: centavos, for: z.array(z.string()).optional() }))
    .default([]),
});

export const trial: Trial = (files) =>
  files.flatMap((file) => readCases(file, billCase)).map(splitBill);
