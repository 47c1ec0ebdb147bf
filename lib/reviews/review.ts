import { z } from 'zod/v3';
import { idField, textField } from '../fields';
import { LIMITS } from '../limits';
import { DIETS } from '../places/diets';
import type { Decision } from '../plans/plan';
import { instant } from '../stored';
import { tidyParagraphs } from '../text';
import type { Instant } from '../time';

const starsField = (aspect: string) => {
  const message = `Give the ${aspect} 1 to 5 stars.`;
  return z.number().int(message).min(1, message).max(5, message);
};

const distinct = <T>(values: T[]) => [...new Set(values)];

/** What a diner writes, checked alike by the form and the server. */
export const opinionFields = z.object({
  food: starsField('food'),
  ambience: starsField('ambience'),
  service: starsField('service'),
  text: textField(LIMITS.reviewCharacters, tidyParagraphs),
  diets: z.array(z.enum(DIETS)).transform(distinct),
  photoIds: z
    .array(idField)
    .max(
      LIMITS.photosPerReview,
      `Add at most ${LIMITS.photosPerReview} photos.`,
    )
    .transform(distinct),
});

export type Opinion = z.output<typeof opinionFields>;

/** Any signed-in person can read this, so it says nothing of the plan or the group. */
export const reviewSchema = z.object({
  food: z.number(),
  ambience: z.number(),
  service: z.number(),
  text: z.string(),
  diets: z.array(z.enum(DIETS)),
  photoIds: z.array(z.string()),
  restaurantId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  hasPhotos: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
  editableUntil: instant,
  revision: z.number(),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewedSchema = z.object({ reviewId: z.string() });
export type Reviewed = z.infer<typeof reviewedSchema>;

export const isEditable = (review: Review, now: Instant) =>
  now <= review.editableUntil;

export const isOfAnotherPlace = (
  review: Review | null | undefined,
  decision: Decision | null,
) =>
  !!review &&
  review.restaurantId !== decision?.restaurant.listing?.restaurantId;

export const REPORT_REASONS = ['offensive', 'spam', 'private'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];
