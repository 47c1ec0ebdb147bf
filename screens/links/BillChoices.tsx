import { Beside } from '@/components/Beside';
import { List } from '@/components/List';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { claimChoices } from '@/lib/links/choices';
import type { BillPreview } from '@/lib/links/preview';
import { billPrompt } from '@/lib/links/wording';
import { formatPesos } from '@/lib/money';
import { ChoiceRow, type ChoiceProps } from './ChoiceRow';

function Ask({ bill }: { bill: BillPreview }) {
  if (bill.takesDiners && bill.lines.length > 0)
    return (
      <Text role="heading" aria-level={2} variant="heading">
        {billPrompt(bill)}
      </Text>
    );
  return bill.takesDiners ? (
    <StatePanel
      icon="receipt-long"
      title="Were you at the table?"
      message="Join this bill to see your share, and how to pay it."
    />
  ) : (
    <StatePanel
      icon="receipt-long"
      title="The shares are ready"
      message="If you are on this bill, you can see yours and how to pay it."
    />
  );
}

export function BillChoices({
  bill,
  ...choosing
}: ChoiceProps & { bill: BillPreview }) {
  return (
    <>
      <Ask bill={bill} />
      {bill.lines.length > 0 && (
        <List>
          {claimChoices(bill).map(({ id, label, total, hint, forAll }) => (
            <ChoiceRow
              key={id}
              id={id}
              label={`${label}, ${formatPesos(total)}`}
              startsTicked={forAll}
              disabled={!bill.takesDiners}
              {...choosing}
            >
              <Beside
                grow
                trailing={
                  <Text variant="label" figures>
                    {formatPesos(total)}
                  </Text>
                }
              >
                <Text variant="strong">{label}</Text>
                {!!hint && (
                  <Text variant="pill" color="muted">
                    {hint}
                  </Text>
                )}
              </Beside>
            </ChoiceRow>
          ))}
        </List>
      )}
    </>
  );
}
