import { printOf } from '@/lib/receipts/print';

/** Rows as the recognizer would give them. "{5|6}" is a 5 that may be a 6; a leading "~" is blurred print. */
export const rowsOf = (text) =>
  text
    .split('\n')
    .filter((row) => row.trim())
    .map((row) => {
      const spelling = (choice) =>
        row.replace(/^~/, '').replace(/\{(.*?)\|(.*?)\}/, choice);
      return printOf(
        [
          { text: spelling('$1'), chance: 0.8 },
          { text: spelling('$2'), chance: 0.2 },
        ],
        row.startsWith('~') ? 0.6 : 0.99,
      );
    });
