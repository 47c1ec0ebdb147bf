import { useState } from 'react';
import type { QueryRef, WithId } from '@/lib/refs';
import { useLive, type Live } from './useLive';

/** A live list that grows a page at a time, and keeps what it shows while more loads. */
export function usePaged<T>(
  queryOf: (limit: number) => QueryRef<T>,
  pageSize: number,
) {
  const [wanted, setWanted] = useState(pageSize);
  const [earlier, setEarlier] = useState<WithId<T>[]>([]);
  // One more than is shown tells whether there is another page.
  const state = useLive(queryOf(wanted + 1)) as Live<WithId<T>[]>;
  const rows = state.data?.slice(0, wanted) ?? earlier;

  function showMore() {
    setEarlier(rows);
    setWanted(wanted + pageSize);
  }

  const hasMore = (state.data?.length ?? 0) > wanted;
  return { state, rows, showMore: hasMore ? showMore : null };
}
