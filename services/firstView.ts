import type { DrawnLink } from '@/lib/links/firstView';

// Only a browser is sent a first view.

export const drawnLink = (): DrawnLink | null => null;

export async function takeOver(): Promise<void> {}
