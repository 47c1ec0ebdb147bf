import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Change } from '@/lib/bills/fields';
import { listNames } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { DinerChips } from './DinerChips';
import type { Party } from './party';

type Props = { party: Party; onAdd(): void };

export function DiscountPicker({ party: { bill, change }, onAdd }: Props) {
  const [oneByOne, setOneByOne] = useState(false);
  const personal = bill.discounts.filter((discount) => discount.personal);
  // A till prints the 20% and the VAT exemption as two rows, for the same people.
  const holders = new Set(
    personal.map((discount) => [...discount.for].sort().join()),
  );
  const together = !oneByOne && personal.length > 1 && holders.size === 1;

  return (
    <>
      <Banner
        icon="elderly"
        message="A senior citizen’s or PWD’s discount comes off their own share."
      />
      {(together ? [personal] : personal.map((discount) => [discount])).map(
        (discounts) => (
          <DinerChips
            key={discounts[0]?.id}
            label={listNames(
              discounts.map(
                ({ label, amount }) => `${label} ${formatPesos(amount)}`,
              ),
            )}
            people={bill.diners}
            isChosen={(id) =>
              discounts.every((discount) => discount.for.includes(id))
            }
            onChange={(dinerId, on) =>
              change(
                ...discounts.map(({ id }): Change => ({
                  kind: 'discountFor',
                  discountId: id,
                  dinerId,
                  on,
                })),
              )
            }
          />
        ),
      )}
      {together && (
        <Button
          kind="link"
          label="They belong to different people"
          onPress={() => setOneByOne(true)}
        />
      )}
      <Button
        small
        kind="quiet"
        icon="add"
        label="Add a senior or PWD discount"
        onPress={onAdd}
      />
    </>
  );
}
