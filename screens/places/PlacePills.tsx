import { Pill } from '@/components/Pill';
import { pesoSigns, type Budget } from '@/lib/places/budget';
import { describeDietFit, type DietFit } from '@/lib/places/dietFits';
import { GUIDE_TIER_LABELS, type GuideTier } from '@/lib/places/guide';

export function GuideBadge({ tier }: { tier: GuideTier }) {
  return (
    <Pill
      tone="orange"
      icon="workspace-premium"
      label={GUIDE_TIER_LABELS[tier]}
    />
  );
}

export function BudgetPill({ budget }: { budget: Budget | null }) {
  if (!budget) return <Pill label="Price not listed" />;
  return (
    <Pill label={pesoSigns(budget.tier) + (budget.estimated ? ' est.' : '')} />
  );
}

export function RatingPill({
  rating,
  count,
}: {
  rating: number | null;
  count: number;
}) {
  return (
    rating !== null && (
      <Pill
        icon="star"
        iconTone="amber"
        label={`${rating.toFixed(1)} (${count})`}
      />
    )
  );
}

export function DietPill({ fit }: { fit: DietFit }) {
  return (
    <Pill
      tone={fit.basis === 'likely' ? 'neutral' : 'mint'}
      label={describeDietFit(fit)}
    />
  );
}
