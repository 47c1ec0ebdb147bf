import { z } from 'zod/v3';
import { DIETS } from '../places/diets';
import type { Opinion } from './review';

export const ASPECTS = ['food', 'ambience', 'service'] as const;

type Aspect = (typeof ASPECTS)[number];

export const ASPECT_LABELS: Record<Aspect, string> = {
  food: 'Food',
  ambience: 'Ambience',
  service: 'Service',
};

/** Kept on a restaurant. Whole stars are summed, so that averages never drift. */
export const reviewSummarySchema = z.object({
  count: z.number(),
  stars: z.object({
    food: z.number(),
    ambience: z.number(),
    service: z.number(),
  }),
  /** How many verified diners ticked each diet. */
  diets: z.record(z.enum(DIETS), z.number()),
  cover: z
    .object({
      parentPath: z.string(),
      photoId: z.string(),
      authorId: z.string(),
    })
    .nullable(),
});
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

export const NO_REVIEWS: ReviewSummary = {
  count: 0,
  stars: { food: 0, ambience: 0, service: 0 },
  diets: {},
  cover: null,
};

/** For one aspect, or over all three. Null with no reviews. */
export function averageRating(
  { count, stars }: ReviewSummary,
  aspect?: Aspect,
): number | null {
  if (count === 0) return null;
  return (
    (aspect
      ? stars[aspect]
      : (stars.food + stars.ambience + stars.service) / ASPECTS.length) / count
  );
}

/** Counts a review into a summary or, with a sign of -1, out of it. */
export function countReview(
  summary: ReviewSummary,
  opinion: Opinion | null,
  sign: 1 | -1,
): ReviewSummary {
  if (!opinion) return summary;
  const stars = { ...summary.stars };
  for (const aspect of ASPECTS) stars[aspect] += sign * opinion[aspect];
  const diets = { ...summary.diets };
  for (const diet of opinion.diets) {
    diets[diet] = (diets[diet] ?? 0) + sign;
    if (diets[diet] === 0) delete diets[diet];
  }
  return { ...summary, count: summary.count + sign, stars, diets };
}
