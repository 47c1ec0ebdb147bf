import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { findDiner } from '@/lib/bills/bill';
import { describeCovering } from '@/lib/bills/wording';
import { DinerChips } from './DinerChips';
import type { Party } from './party';

export function CoverPicker({
  party: { bill, uid, change },
}: {
  party: Party;
}) {
  const [covererId, setCovererId] = useState(uid);
  const coverer = findDiner(bill, covererId) ?? bill.diners[0];
  return (
    <>
      <Banner
        icon="volunteer-activism"
        message={
          describeCovering(bill.diners) ??
          'A covered diner’s part is added to someone else’s share.'
        }
      />
      <DinerChips
        label="Who covers"
        people={bill.diners}
        isChosen={(id) => id === coverer?.id}
        onChange={(id) => setCovererId(id)}
      />
      {coverer && (
        <DinerChips
          label={`${coverer.name} pays for`}
          people={bill.diners.filter((diner) => diner !== coverer)}
          isChosen={(id) => findDiner(bill, id)?.coveredBy === coverer.id}
          onChange={(dinerId, on) =>
            change({ kind: 'cover', dinerId, by: on ? coverer.id : null })
          }
        />
      )}
    </>
  );
}
