import { Button } from '@/components/Button';
import { copyText } from '@/services/sharing';
import { toastDone, toastError } from '@/utils/toasts';

type Props = {
  what: string;
  text: string;
  /** It is not beside the text, so it names what it copies. */
  apart?: boolean;
};

export function CopyButton({ what, text, apart }: Props) {
  const label = apart ? `Copy ${what}` : 'Copy';
  return (
    <Button
      small
      grow={apart}
      kind="quiet"
      icon="content-copy"
      label={label}
      aria-label={apart ? label : `Copy the ${what}`}
      onPress={() =>
        copyText(text).then(() => toastDone(`Copied the ${what}.`), toastError)
      }
    />
  );
}
