import { z } from 'zod/v3';
import { command } from '../command';
import { idField, revisionField } from '../fields';
import { photoField } from '../photos';
import { planKeyFields } from '../plans/commands';
import { opinionFields, REPORT_REASONS } from './review';

const reviewKey = z.object({ reviewId: idField });

export const reviewCommands = {
  checkIn: command()(
    planKeyFields.extend({
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
    }),
  ),
  askToVerify: command()(planKeyFields),
  markAttendance: command()(
    planKeyFields.extend({ memberId: idField, attended: z.boolean() }),
  ),
  /** One at a time, so that no request is too big for a weak signal. */
  addReviewPhoto: command<{ photoId: string }>()(
    z.object({ photo: photoField }),
  ),
  postReview: command<{ reviewId: string }>()(
    planKeyFields.extend({ opinion: opinionFields }),
  ),
  editReview: command()(
    reviewKey.extend({
      revision: revisionField,
      opinion: opinionFields.partial(),
    }),
  ),
  deleteReview: command()(reviewKey),
  deleteMyReviews: command()(z.object({})),
  reportReview: command()(reviewKey.extend({ reason: z.enum(REPORT_REASONS) })),
};
