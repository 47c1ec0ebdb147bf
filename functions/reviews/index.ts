import { askToVerify, checkIn, markAttendance } from './attendance';
import { deleteMyReviews, deleteReview } from './author';
import { reportReview } from './moderation';
import { addReviewPhoto, editReview, postReview } from './writing';

export const reviewHandlers = {
  checkIn,
  askToVerify,
  markAttendance,
  addReviewPhoto,
  postReview,
  editReview,
  deleteReview,
  deleteMyReviews,
  reportReview,
};
