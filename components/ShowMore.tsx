import { useState } from 'react';
import type { Loadable } from '@/lib/loadable';
import { Button } from './Button';
import { Unloaded } from './Unloaded';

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

type Props = {
  paged: { state: Loadable<unknown>; showMore?: (() => void) | null };
  /** What is listed, as in "the reviews". */
  what: string;
};

/** Follows the rows of a paged list: the way to its next page, or what holds that up. */
export function PageEnd({ paged: { state, showMore }, what }: Props) {
  if (state.status !== 'ready')
    return <Unloaded state={state} what={what} cards={1} />;
  return (
    showMore && <Button kind="quiet" label="Show more" onPress={showMore} />
  );
}
