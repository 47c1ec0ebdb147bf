import type { ComponentType } from 'react';
import { z } from 'zod/v3';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { billTitleField } from '@/lib/bills/fields';
import { ReceiptPhoto } from '../../receipts/ReceiptPhoto';
import { DinerPicker } from '../people/DinerPicker';
import { PayerRow } from '../people/PayerRow';
import { WhoPaysSheet } from '../people/WhoPaysSheet';
import { BreakdownSheet } from './BreakdownSheet';
import type { DraftSheetProps, SheetName } from './openDraft';
import { PreviewSheet } from './PreviewSheet';
import { ProgressSheet } from './ProgressSheet';

const titleForm = z.object({ title: billTitleField });

function RenameSheet({ draft: { bill, change }, onClose }: DraftSheetProps) {
  const { control, handleSubmit, formState } = useCheckedForm(titleForm, {
    title: bill.title,
  });
  const save = handleSubmit(async ({ title }) => {
    if (await change({ kind: 'title', title })) onClose();
  });
  return (
    <FormSheet
      title="Rename the bill"
      dirty={formState.isDirty}
      busy={formState.isSubmitting}
      onDone={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="title"
        label="Name of the bill"
        autoFocus
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}

export const DRAFT_SHEETS: Record<SheetName, ComponentType<DraftSheetProps>> = {
  breakdown: BreakdownSheet,
  preview: PreviewSheet,
  progress: ProgressSheet,
  rename: RenameSheet,
  diners: ({ draft, onClose }) => (
    <Sheet
      title="Diners and payer"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <DinerPicker party={draft} />
      <List>
        <PayerRow party={draft} />
      </List>
    </Sheet>
  ),
  photo: ({ draft: { bill }, onClose }) => (
    <Sheet title="The receipt" onClose={onClose}>
      <ReceiptPhoto billId={bill.id} photoIds={bill.photoIds} height={440} />
    </Sheet>
  ),
  whoPays: ({ draft, onClose }) => (
    <WhoPaysSheet
      party={draft}
      onAddDiscount={() => draft.openEditor('personalDiscount')}
      onClose={onClose}
    />
  ),
};
