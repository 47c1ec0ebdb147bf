import { Button } from '@/components/Button';
import { copyText } from '@/services/sharing';
import { toastDone } from '@/utils/toasts';

export function CopyButton({ what, text }: { what: string; text: string }) {
  return (
    <Button
      small
      kind="quiet"
      icon="content-copy"
      label="Copy"
      aria-label={`Copy the ${what}`}
      onPress={() => {
        copyText(text);
        toastDone(`Copied ${text}`);
      }}
    />
  );
}
