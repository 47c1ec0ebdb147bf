import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';

type Props = {
  title: string;
  /** Something was typed, so closing asks first. */
  dirty: boolean;
  busy?: boolean;
  onDone(): unknown;
  onClose(): void;
  /** A second button, beside Done. */
  action?: ReactNode;
  children: ReactNode;
};

export function FormSheet({
  dirty,
  busy,
  onDone,
  onClose,
  action,
  ...sheet
}: Props) {
  async function close() {
    const sure =
      !dirty ||
      (await askFirst({
        title: 'Discard what you typed?',
        message: 'It is not on the bill yet.',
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
        <Row>
          {action}
          <Button grow label="Done" busy={busy} onPress={onDone} />
        </Row>
      }
    />
  );
}
