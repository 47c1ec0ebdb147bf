import { refuse } from '@/lib/refusal';

/** The older way, which Android's in-app browsers allow though they refuse the Clipboard API. */
function copyByCommand(text: string): boolean {
  function fill(event: ClipboardEvent) {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  }
  document.addEventListener('copy', fill);
  const copied = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  return copied;
}

// Not through the clipboard library, which drops the browser's answer.
export async function copyText(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    if (!copyByCommand(text))
      refuse(
        'permission-denied',
        'Nothing was copied, as this browser does not allow it. Open the page in Chrome or Safari.',
      );
  }
}

/** Opens the share sheet, or copies where there is none or it is refused. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // Closing the sheet is reported as an error too.
    if ((error as Error).name === 'AbortError') return 'shared';
    await copyText(text);
    return 'copied';
  }
  return 'shared';
}
