import type { ReactNode } from 'react';

/** Draws above sheets. On a phone, being rendered last is enough. */
export function TopLayer({ children }: { children: ReactNode }) {
  return children;
}
