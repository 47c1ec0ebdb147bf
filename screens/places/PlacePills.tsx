import { Pill } from '@/components/Pill';
import { estimateOf, type Budget } from '@/lib/places/budget';
import { describeDietFit, type DietFit } from '@/lib/places/dietFits';
import { GUIDE_TIER_LABELS, type GuideTier } from '@/lib/places/guide';

export function GuideBadge({ tier }: { tier: GuideTier }) {
  return (
    <Pill tone="orange" icon="menu-book" label={GUIDE_TIER_LABELS[tier]} />
  );
}

export function BudgetPill({ budget }: { budget: Budget | null }) {
  return <Pill label={budget ? estimateOf(budget) : 'Price not listed'} />;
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
