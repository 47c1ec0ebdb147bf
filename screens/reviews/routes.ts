import type { PlanKey } from '@/lib/plans/plan';
import { BlockedAuthorsScreen } from './BlockedAuthorsScreen';
import { EditReviewScreen } from './EditReviewScreen';
import { ReviewScreen } from './ReviewScreen';

export type ReviewRoutes = {
  Review: PlanKey;
  EditReview: { reviewId: string };
  BlockedAuthors: undefined;
};

export const reviewScreens = {
  Review: {
    path: 'groups/:groupId/plans/:planId/review',
    component: ReviewScreen,
  },
  EditReview: { path: 'reviews/:reviewId/edit', component: EditReviewScreen },
  BlockedAuthors: { path: 'blocked', component: BlockedAuthorsScreen },
};
