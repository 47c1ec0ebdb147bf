import { z } from 'zod/v3';

export const BUDGET_TIERS = [1, 2, 3, 4] as const;

export type BudgetTier = (typeof BUDGET_TIERS)[number];

export const budgetSchema = z.object({
  tier: z.union([z.literal(1), z.literal(2), z.literal(3), z.literal(4)]),
  estimated: z.boolean(),
});
export type Budget = z.infer<typeof budgetSchema>;

/** For one diner. */
export const BUDGET_RANGES: Record<BudgetTier, string> = {
  1: 'up to ₱500',
  2: '₱501 to ₱1,000',
  3: '₱1,001 to ₱2,500',
  4: 'over ₱2,500',
};

export function tierOfPesos(perHead: number): BudgetTier {
  if (perHead <= 500) return 1;
  if (perHead <= 1000) return 2;
  return perHead <= 2500 ? 3 : 4;
}

export const pesoSigns = (tier: BudgetTier) => '₱'.repeat(tier);

/** The guide's four bands name no amounts, so neither do we. */
export const describeBudget = ({ tier, estimated }: Budget) =>
  estimated
    ? `Estimated: ${BUDGET_RANGES[tier]} a head`
    : `${pesoSigns(tier)} on the guide’s scale of ₱ to ₱₱₱₱`;
