import { Banner } from './Banner';
import { Button } from './Button';

type Props = { message: string; onDiscard(): void };

/** Heads a form that has come back with unsent changes in it. */
export function DraftNote({ message, onDiscard }: Props) {
  return (
    <Banner
      tone="amber"
      icon="edit-note"
      message={message}
      action={
        <Button kind="link" tone="amber" label="Discard" onPress={onDiscard} />
      }
    />
  );
}
