import { useSignal } from '@/hooks/useSignal';
import { readingSide, type ScanSummary } from '@/lib/receipts/reading';
import { Refusal } from '@/lib/refusal';
import { createSignal } from '@/lib/signal';
import { newRequestId, sendCommand } from '@/services/commands';
import { shrinkPhoto, type PickedPhoto } from '@/services/photoPicker';
import { describeError } from '@/utils/describeError';

/** Print reads as well at this quality as at a photo's usual one, in two thirds of the bytes. */
const QUALITY = 0.6;

export type ScanState = {
  photos: PickedPhoto[];
  requestId: string;
  step: 'shrinking' | 'reading' | 'read' | 'failed';
  summary?: ScanSummary;
  /** Why it gave no lines. */
  problem?: string | null;
  /** The fault was not the photo's, so it is worth sending again. */
  mayRetry?: boolean;
};

// Outside React, so that the reading goes on while the person moves to the next screen.
const current = createSignal<ScanState | null>(null);
let outcome: Promise<ScanSummary | null> = Promise.resolve(null);
let waking: Promise<unknown> | null = null;

export const useScan = () => useSignal(current);

export const currentScan = current.get;

/** Resolves once the scan has ended: with null if it failed or was dropped. */
export const finishedScan = () => outcome;

export function dropScan(): void {
  current.set(null);
  outcome = Promise.resolve(null);
}

/** Hides the reader's cold start behind the time that it takes to frame a photo. */
export function wakeScanner(): void {
  waking ??= sendCommand('wakeScanner', {})
    .catch(() => {})
    .finally(() => (waking = null));
}

async function read(photos: PickedPhoto[], requestId: string) {
  const isWanted = () => current.get()?.requestId === requestId;
  const report = (progress: Omit<ScanState, 'photos' | 'requestId'>) =>
    isWanted() && current.set({ photos, requestId, ...progress });
  try {
    const shrunk = await Promise.all(
      photos.map((photo) => shrinkPhoto(photo, readingSide(photo), QUALITY)),
    );
    if (!isWanted()) return null;
    report({ step: 'reading' });
    const summary = await sendCommand(
      'scanReceipt',
      { photos: shrunk },
      requestId,
    );
    report({ step: 'read', summary, problem: summary.problem });
    return isWanted() ? summary : null;
  } catch (error) {
    report({
      step: 'failed',
      problem: describeError(error),
      mayRetry: !(error instanceof Refusal) || error.code === 'unavailable',
    });
    return null;
  }
}

/** Starts to read photos, in place of any earlier scan. A retry passes its first `requestId`. */
export function startScan(photos: PickedPhoto[], requestId = newRequestId()) {
  current.set({ photos, requestId, step: 'shrinking' });
  outcome = read(photos, requestId);
}
