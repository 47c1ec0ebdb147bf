import { useRef, useState } from 'react';
import { useLive } from '@/hooks/useLive';
import { billDoc } from '@/lib/bills/refs';
import { readingSide } from '@/lib/receipts/photoSize';
import { sendCommand } from '@/services/commands';
import { shrinkPhoto, type PickedPhoto } from '@/services/photoPicker';
import { describeError } from '@/utils/describeError';

export type ScanStep = 'shrinking' | 'reading';

/** Sends photos to be read onto a bill. After `cancel`, nothing more is heard of them. */
export function useScan(
  billId: string,
  onDone: (problem: string | null) => void,
) {
  const revision = useLive(billDoc(billId)).data?.revision;
  const [step, setStep] = useState<ScanStep | null>(null);
  const running = useRef<AbortController | null>(null);

  async function start(picked: PickedPhoto[]) {
    running.current = new AbortController();
    const { signal } = running.current;
    try {
      setStep('shrinking');
      const photos = await Promise.all(
        picked.map((photo) => shrinkPhoto(photo, readingSide(photo))),
      );
      if (signal.aborted) return;
      setStep('reading');
      const { problem } = await sendCommand('scanReceipt', {
        billId,
        revision,
        photos,
      });
      if (!signal.aborted) onDone(problem);
    } catch (error) {
      if (!signal.aborted) onDone(describeError(error));
    }
  }

  function cancel() {
    running.current?.abort();
    setStep(null);
    if (step !== 'reading' || revision === undefined) return;
    // If this is lost too, the first edit to the bill has the same effect.
    sendCommand('cancelScan', { billId, revision }).catch(() => {});
  }

  return { ready: revision !== undefined, step, start, cancel };
}
