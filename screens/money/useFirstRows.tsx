import { useState } from 'react';
import { Button } from '@/components/Button';

const PAGE = 20;

/** A long list a page at a time, since a large group can have thousands of pairs. Render `more` under the rows. */
export function useFirstRows<T>(all: T[]) {
  const [most, setMost] = useState(PAGE);
  return {
    rows: all.slice(0, most),
    more: all.length > most && (
      <Button
        kind="link"
        label={`Show more (${all.length - most})`}
        onPress={() => setMost(2 * most)}
      />
    ),
  };
}
