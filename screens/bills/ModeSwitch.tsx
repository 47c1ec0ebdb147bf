import { Segmented } from '@/components/Segmented';
import type { Bill } from '@/lib/bills/bill';

const MODES = [
  { value: 'equal', label: 'Equal' },
  { value: 'itemized', label: 'Itemized' },
] as const;

type Props = { value: Bill['mode']; onChange(mode: Bill['mode']): void };

export function ModeSwitch(props: Props) {
  return <Segmented label="How to split" choices={MODES} {...props} />;
}
