import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { findDiner } from '@/lib/bills/bill';
import { describeTreats } from '@/lib/bills/wording';
import { DinerChips } from './DinerChips';
import { OwnOnlyPicker } from './OwnOnlyPicker';
import type { Party } from './party';

export function TreatPicker({ party }: { party: Party }) {
  const { bill, change } = party;
  const { diners } = bill;
  const treat = (dinerIds: string[], on: boolean) =>
    change({ kind: 'treat', dinerIds, on });
  const summary = describeTreats(diners);
  return (
    <>
      {diners.every(({ treated }) => treated) ? (
        <Banner
          tone="amber"
          message="Everyone is treated. Untick those who pay."
        />
      ) : (
        <Banner
          icon="cake"
          message={
            summary ??
            'A treated diner pays nothing. The others divide their part equally.'
          }
        />
      )}
      <DinerChips
        label="Who is treated"
        people={diners}
        isChosen={(id) => !!findDiner(bill, id)?.treated}
        onChange={(id, on) => treat([id], on)}
        action={
          <Button
            kind="link"
            label={summary ? 'Treat nobody' : 'Treat all but a few'}
            onPress={() =>
              treat(
                diners.map(({ id }) => id),
                !summary,
              )
            }
          />
        }
      />
      <OwnOnlyPicker party={party} />
    </>
  );
}
