import { shareText } from '@/services/sharing';
import { toastDone, toastError } from '@/utils/toasts';

export const shareMessage = (
  message: string,
  ifCopied = 'Paste it into your group chat.',
) =>
  shareText(message).then((how) => {
    if (how === 'copied') toastDone(`Copied. ${ifCopied}`);
  }, toastError);
