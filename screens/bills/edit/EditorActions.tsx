import { askFirst, showMenu } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import type { ReceiptEdits } from './useReceiptEdits';

type Props = {
  edits: ReceiptEdits;
  photoShown: boolean;
  onShowPhoto(shown: boolean): void;
  onScan(): void;
};

export function EditorActions({
  edits,
  photoShown,
  onShowPhoto,
  onScan,
}: Props) {
  const { bill, unsaved } = edits;
  const hasPhoto = bill.photoIds.length > 0;

  async function scan() {
    const sure =
      (bill.lines.length === 0 && !unsaved) ||
      (await askFirst({
        title: 'Replace the lines and charges?',
        message:
          'A new scan replaces what is here, your edits included. Lines that it finds again keep their claims.',
        yes: 'Replace',
        destructive: true,
      }));
    if (sure) onScan();
  }

  async function discard() {
    const sure = await askFirst({
      title: 'Discard your edits?',
      message: 'The bill goes back to how it was last saved.',
      yes: 'Discard',
      destructive: true,
    });
    if (sure) edits.discard();
  }

  const openMenu = () =>
    showMenu('Edit the bill', [
      hasPhoto && {
        label: photoShown ? 'Hide the photo' : 'Show the photo',
        icon: photoShown ? 'hide-image' : 'image',
        onPress: () => onShowPhoto(!photoShown),
      },
      unsaved && {
        label: 'Discard my edits',
        icon: 'undo',
        destructive: true,
        onPress: discard,
      },
    ]);

  return (
    <>
      <IconButton
        icon="photo-camera"
        label={hasPhoto ? 'Scan again' : 'Scan receipt'}
        onPress={scan}
      />
      {(hasPhoto || unsaved) && (
        <IconButton
          icon="more-vert"
          label="Editor options"
          onPress={openMenu}
        />
      )}
    </>
  );
}
