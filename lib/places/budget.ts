import { z } from 'zod/v3';
import { formatPesos } from '../money';

export const BUDGET_TIERS = [1, 2, 3, 4] as const;

export type BudgetTier = (typeof BUDGET_TIERS)[number];

export const budgetSchema = z.object({
  tier: z.union([z.literal(1), z.literal(2), z.literal(3), z.literal(4)]),
  estimated: z.boolean(),
});
export type Budget = z.infer<typeof budgetSchema>;

/** The most that one diner pays in each tier but the last. */
const CEILINGS = [500, 1000, 2500];

const ceilingOf = (tier: number) =>
  formatPesos((CEILINGS[tier - 1] ?? 0) * 100).replace('.00', '');

export const tierOfPesos = (perHead: number) =>
  (CEILINGS.filter((most) => perHead > most).length + 1) as BudgetTier;

/** "₱500–₱1,000" */
export function describeTiers(lowest: BudgetTier, highest = lowest): string {
  if (lowest === 1)
    return highest === 4 ? 'Any listed price' : `Up to ${ceilingOf(highest)}`;
  const floor = ceilingOf(lowest - 1);
  return highest === 4 ? `Over ${floor}` : `${floor}–${ceilingOf(highest)}`;
}

/** Always an estimate, since even the guide's four bands name no amounts. */
export const estimateOf = ({ tier }: Budget) => `${describeTiers(tier)} est.`;

export const describeBudget = ({ tier, estimated }: Budget) =>
  `${describeTiers(tier)} a head. ${estimated ? 'Our estimate.' : `Our estimate, from the guide’s price band ${tier} of 4.`}`;
