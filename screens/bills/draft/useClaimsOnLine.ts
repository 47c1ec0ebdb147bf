import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useSession } from '@/hooks/useSession';
import { claimsOf } from '@/lib/bills/refs';
import type { Contents } from '@/lib/refs';

/** What each uid has written on one line. A row follows this by itself, so a claim redraws that row alone. */
export function useClaimsOnLine(billId: string, lineId: string) {
  const { reads } = useSession();
  const ref = useMemo(() => claimsOf(billId), [billId]);
  const asText = useSyncExternalStore(
    useCallback((notify) => reads.watch(ref, notify), [reads, ref]),
    () => {
      const documents = (reads.state(ref).data ?? []) as Contents<typeof ref>;
      return JSON.stringify(
        documents
          .map(({ id, lines }) => [id, lines?.[lineId]])
          .filter(([, written]) => written),
      );
    },
  );
  return useMemo(() => new Map<string, string>(JSON.parse(asText)), [asText]);
}
