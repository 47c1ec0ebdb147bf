import { z } from 'zod/v3';
import { command } from './command';
import { LIMITS } from './limits';

/** By extension. A browser runs none of these. */
const DOWNLOAD_TYPES = new Map([
  ['ics', 'text/calendar; charset=utf-8'],
  ['csv', 'text/csv; charset=utf-8'],
  ['png', 'image/png'],
  ['jpeg', 'image/jpeg'],
]);

export const downloadTypeOf = (name: string) =>
  DOWNLOAD_TYPES.get(/^[^\p{C}/\\]+\.(\w+)$/u.exec(name)?.[1] ?? '');

export const downloadCommands = {
  /** Puts a file, given in base64, behind a secret path that lasts a few minutes. */
  createDownload: command<{ path: string }>()(
    z.object({
      name: z.string().max(200).refine(downloadTypeOf),
      file: z
        .string()
        .max(
          (LIMITS.downloadBytes * 4) / 3,
          `A chat app’s browser can save at most ${LIMITS.downloadBytes / 1000} KB. Open this page in Chrome or Safari.`,
        )
        .regex(/^[A-Za-z0-9+/]+={0,2}$/),
    }),
    { pass: true },
  ),
};
