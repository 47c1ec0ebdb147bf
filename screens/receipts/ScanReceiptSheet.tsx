import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useLive } from '@/hooks/useLive';
import { billDoc } from '@/lib/bills/refs';
import type { ScanSummary } from '@/lib/receipts/reading';
import { sendCommand } from '@/services/commands';
import type { PickedPhoto } from '@/services/photoPicker';
import { describeError } from '@/utils/describeError';
import { PhotoSourceSheet, PickedPhotos, SCAN_TITLE } from './PhotoSourceSheet';
import {
  currentScan,
  dropScan,
  finishedScan,
  startScan,
  useScan,
} from './scan';
import { ScanProgress } from './ScanStatus';

type Props = {
  billId: string;
  onClose(): void;
  /** The scan has ended. `problem` says why it put no lines on the bill. */
  onDone(problem: string | null): void;
};

/** Scans a receipt onto a draft that exists. */
export function ScanReceiptSheet({ billId, onClose, onDone }: Props) {
  const revision = useLive(billDoc(billId)).data?.revision;
  const scan = useScan();
  const [stage, setStage] = useState<'picking' | 'reading' | 'applying'>(
    'picking',
  );
  useEffect(() => dropScan, []);

  function startOver() {
    dropScan();
    setStage('picking');
  }

  const apply = useLatestCallback(({ scanId, problem }: ScanSummary) => {
    setStage('applying');
    return sendCommand('applyScan', { billId, scanId, revision }).then(
      () => problem,
      describeError,
    );
  });

  async function read(photos: PickedPhoto[], requestId?: string) {
    startScan(photos, requestId);
    setStage('reading');
    const summary = await finishedScan();
    const ended = currentScan();
    if (summary) onDone(await apply(summary));
    else if (ended?.problem && !ended.mayRetry) onDone(ended.problem);
  }

  if (stage === 'picking' || !scan)
    return (
      <PhotoSourceSheet
        purpose={`bill:${billId}`}
        onPicked={read}
        onClose={onClose}
      />
    );

  return (
    <Sheet
      title={SCAN_TITLE}
      onClose={onClose}
      footer={
        <>
          {scan.mayRetry && (
            <Button
              label="Try again"
              onPress={() => read(scan.photos, scan.requestId)}
            />
          )}
          <Button
            kind="quiet"
            label="Cancel"
            disabled={stage === 'applying'}
            onPress={startOver}
          />
        </>
      }
    >
      <PickedPhotos photos={scan.photos} />
      {scan.mayRetry && scan.problem ? (
        <Banner tone="red" message={scan.problem} />
      ) : (
        <ScanProgress step={scan.step} />
      )}
    </Sheet>
  );
}
