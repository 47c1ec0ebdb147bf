import { useState } from 'react';
import { Button } from './Button';

/**
 * The first rows of a long list, plus any that are `pinned`. Render `more` under
 * them: each tap on it doubles how many show.
 */
export function useFirstRows<T>(
  all: T[],
  count: number,
  pinned?: (row: T) => boolean,
) {
  const [most, setMost] = useState(count);
  const rows = all.filter((row, index) => index < most || pinned?.(row));
  const hidden = all.length - rows.length;
  const more = hidden > 0 && (
    <Button
      kind="link"
      label={`Show more (${hidden})`}
      onPress={() => setMost(2 * rows.length)}
    />
  );
  return { rows, more };
}
