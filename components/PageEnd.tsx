import type { Loadable } from '@/lib/loadable';
import { Button } from './Button';
import { Unloaded } from './Unloaded';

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
