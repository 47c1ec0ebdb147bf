import { Button } from '@/components/Button';
import { findDiner } from '@/lib/bills/seats';
import { useOpenDraft } from './openDraft';

/** Says that I have finished claiming or, if I am not a diner, that I am one. */
export function DoneButton({ kind }: { kind: 'solid' | 'quiet' }) {
  const { bill, uid, myId, doneIds, setDone, change } = useOpenDraft();
  if (!findDiner(bill, myId))
    return (
      <Button
        kind={kind}
        label="I was there"
        onPress={() => change({ kind: 'addMember', uid })}
      />
    );
  return doneIds.includes(uid) ? (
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
