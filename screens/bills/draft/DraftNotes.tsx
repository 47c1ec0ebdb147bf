import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BillSeatNotes } from '../../guests/BillSeatNotes';
import { CorrectionNote } from '../../money/CorrectionNote';
import { useReceiptEdits } from '../edit/useReceiptEdits';
import { useOpenDraft } from './openDraft';

/** Loose ends that are easy to miss. */
export function DraftNotes() {
  const { bill, runs, openEditor } = useOpenDraft();
  const { unsaved } = useReceiptEdits(bill);
  const review = runs && (
    <Button
      kind="link"
      tone="amber"
      label="Review"
      onPress={() => openEditor()}
    />
  );
  return (
    <>
      <CorrectionNote bill={bill} />
      <BillSeatNotes bill={bill} />
      {runs && unsaved ? (
        <Banner
          tone="amber"
          message="You have edits that are not saved yet."
          action={review}
        />
      ) : (
        bill.unchecked && (
          <Banner
            tone="amber"
            message="The scan has not been checked against the receipt yet."
            action={review}
          />
        )
      )}
    </>
  );
}
