import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import type { Bill } from '@/lib/bills/bill';
import { listNames } from '@/lib/bills/wording';
import { countOf } from '@/lib/text';
import { space } from '@/theme';
import type { ReceiptEdits } from './useReceiptEdits';

type ScanProps = { bill: Bill; problem: string | null };

function adviceOn({ bill, problem }: ScanProps): string | null {
  const doubts = bill.lines.filter(({ doubtful }) => doubtful).length;
  if (problem) return problem;
  if (bill.mode === 'itemized' && doubts > 0)
    return `Check ${countOf(doubts, 'marked line')} against the photo.`;
  return bill.unchecked ? 'Check the amounts against the photo.' : null;
}

export function ScanNote(props: ScanProps) {
  const advice = adviceOn(props);
  if (!advice) return null;
  return (
    <View style={styles.note}>
      <Banner tone="amber" message={advice} />
    </View>
  );
}

/** Two people changed the same thing, and the second to save chooses. */
export function ClashNote({ edits }: { edits: ReceiptEdits }) {
  return (
    <>
      <Banner
        tone="amber"
        message={`Someone else changed what you edited: ${listNames(edits.clashes)}.`}
      />
      <Row>
        <Button
          grow
          kind="quiet"
          label="Use theirs"
          onPress={edits.takeTheirs}
        />
        <Button grow label="Keep mine" onPress={edits.keepMine} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: space.sm } });
