import { Button } from '@/components/Button';
import { findDiner } from '@/lib/bills/bill';
import { useOpenDraft } from './openDraft';

export function DoneButton({ kind }: { kind: 'solid' | 'quiet' }) {
  const { bill, uid, done, setDone } = useOpenDraft();
  if (!findDiner(bill, uid)) return null;
  return done ? (
    <Button
      kind="tinted"
      tone="mint"
      icon="check"
      label="All done"
      accessibilityHint="Says that you are still claiming"
      onPress={() => setDone(false)}
    />
  ) : (
    <Button kind={kind} label="I’m done" onPress={() => setDone(true)} />
  );
}
