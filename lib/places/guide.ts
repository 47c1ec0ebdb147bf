import { z } from 'zod/v3';

export const GUIDE_NAME = 'Michelin Guide';

export const GUIDE_YEAR = 2026;

/** Highest first. */
export const GUIDE_TIERS = [
  'star3',
  'star2',
  'star1',
  'value',
  'selected',
] as const;

export type GuideTier = (typeof GUIDE_TIERS)[number];

export const GUIDE_TIER_LABELS: Record<GuideTier, string> = {
  // A bare "1 star" reads as a poor rating.
  star3: 'Three Michelin stars',
  star2: 'Two Michelin stars',
  star1: 'One Michelin star',
  value: 'Value pick',
  // On a badge, the guide's own "Selected" reads as if one had ticked the place.
  selected: 'Guide pick',
};

export const guidePickSchema = z.object({
  tier: z.enum(GUIDE_TIERS),
  year: z.number(),
  url: z.string(),
});
export type GuidePick = z.infer<typeof guidePickSchema>;

export const isStarred = (tier: GuideTier) => tier.startsWith('star');
