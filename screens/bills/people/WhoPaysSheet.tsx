import { useState } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { unnamedDiscounts } from '@/lib/bills/receipt';
import { CoverPicker } from './CoverPicker';
import { DiscountPicker } from './DiscountPicker';
import type { Party } from './party';
import { TreatPicker } from './TreatPicker';

const TOPICS = [
  { value: 'treats', label: 'Treats' },
  { value: 'covering', label: 'Covering' },
  { value: 'discounts', label: 'Senior, PWD' },
] as const;

type Topic = (typeof TOPICS)[number]['value'];

type Props = { party: Party; onAddDiscount(): void; onClose(): void };

export function WhoPaysSheet({ party, onAddDiscount, onClose }: Props) {
  const [topic, setTopic] = useState<Topic>(
    unnamedDiscounts(party.bill).length > 0 ? 'discounts' : 'treats',
  );
  return (
    <Sheet
      title="Who pays"
      onClose={onClose}
      footer={
        // Down here it stays under the thumb while the sheet changes height.
        <>
          <Segmented<Topic>
            label="Topic"
            choices={TOPICS}
            value={topic}
            onChange={setTopic}
          />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      {topic === 'treats' && <TreatPicker party={party} />}
      {topic === 'covering' && <CoverPicker party={party} />}
      {topic === 'discounts' && (
        <DiscountPicker party={party} onAdd={onAddDiscount} />
      )}
    </Sheet>
  );
}
