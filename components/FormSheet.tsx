import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';
import { askFirst } from './Dialogs';
import { Row } from './Layout';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  /** Something was typed, so closing asks first. */
  dirty: boolean;
  busy?: boolean;
  problem?: string | null;
  doneLabel?: string;
  onDone(): unknown;
  onClose(): void;
  onDelete?(): void;
  /** Any other button beside Done. */
  action?: ReactNode;
  children: ReactNode;
};

export function FormSheet({
  dirty,
  busy,
  problem,
  doneLabel = 'Done',
  onDone,
  onClose,
  onDelete,
  action,
  ...sheet
}: Props) {
  async function close() {
    const sure =
      !dirty ||
      (await askFirst({
        title: 'Discard your changes?',
        message: 'What you entered is not saved yet.',
        yes: 'Discard',
        no: 'Keep editing',
        destructive: true,
      }));
    if (sure) onClose();
  }

  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          {!!problem && <Banner tone="red" message={problem} />}
          <Row>
            {onDelete && (
              <Button
                grow
                kind="tinted"
                tone="red"
                label="Delete"
                onPress={onDelete}
              />
            )}
            {action}
            <Button grow label={doneLabel} busy={busy} onPress={onDone} />
          </Row>
        </>
      }
    />
  );
}
