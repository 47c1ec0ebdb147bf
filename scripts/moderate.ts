import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { existingReview } from '@/functions/reviews/access';
import {
  dismissReports,
  listReported,
  removeReview,
} from '@/functions/reviews/moderation';
import { idField } from '@/lib/fields';
import { photoDoc } from '@/lib/photos';
import { refuse } from '@/lib/refusal';
import { photosOf } from '@/lib/reviews/photos';
import { countOf } from '@/lib/text';
import { formatDayAndClock } from '@/lib/time';
import { operate, type Operator } from './operate';

const USAGE = `Usage: npm run moderate -- COMMAND
  list                     reported reviews, the longest waiting first
  photos REVIEW_ID FOLDER  saves a review's photos, to look at
  remove REVIEW_ID         deletes a review, and corrects the averages
  dismiss REVIEW_ID        keeps a review, and clears its reports`;

async function list({ store }: Operator) {
  const reported = await listReported(store);
  for (const { review, reasons, firstAt } of reported) {
    const why = [...new Set(reasons)].join(', ');
    console.log(
      [
        `${review.id}  ${countOf(reasons.length, 'report')} (${why}) since ${formatDayAndClock(firstAt)}`,
        `${review.authorName} on ${review.restaurantId}, ${countOf(review.photoIds.length, 'photo')}`,
        ...review.text.split('\n').map((line) => `> ${line}`),
      ].join('\n  '),
    );
  }
  console.log(`${countOf(reported.length, 'reported review')}.`);
}

async function savePhotos({ store }: Operator, id: string, folder: string) {
  const keys = photosOf(await existingReview(store, id));
  const found = await store.getAll(keys.map((key) => photoDoc(key, 'full')));
  const photos = found.filter((photo) => photo !== null);
  await mkdir(folder, { recursive: true });
  for (const photo of photos)
    await writeFile(join(folder, `${photo.id}.jpg`), photo.jpeg, 'base64');
  console.log(`Saved ${countOf(photos.length, 'photo')} in ${folder}.`);
}

void operate(async (operator, args) => {
  const [command, id = '', folder] = args;
  if (command === 'list') return list(operator);
  // `remove A B` must not look as if it had removed both.
  const expected = command === 'photos' ? 3 : 2;
  if (args.length !== expected || !idField.safeParse(id).success)
    refuse('invalid-argument', USAGE);
  if (command === 'photos' && folder) return savePhotos(operator, id, folder);
  if (command === 'remove') {
    await removeReview(operator, id);
    return console.log(`Removed ${id}.`);
  }
  if (command === 'dismiss') {
    await dismissReports(operator.store, id);
    return console.log(`Kept ${id}, and cleared its reports.`);
  }
  refuse('invalid-argument', USAGE);
});
