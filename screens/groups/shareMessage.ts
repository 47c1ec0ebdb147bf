import { shareText } from '@/services/sharing';
import { toastDone, toastError } from '@/utils/toasts';

export const shareMessage = (message: string) =>
  shareText(message).then((how) => {
    if (how === 'copied') toastDone('Copied. Paste it into your group chat.');
  }, toastError);
