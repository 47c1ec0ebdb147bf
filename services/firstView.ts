import type { DrawnLink } from '@/lib/links/firstView';
import { createSignal } from '@/lib/signal';

// Only a browser is sent a first view.

export const drawnLink = (): DrawnLink | null => null;

export const firstViewShown = createSignal(false);

export async function takeOver(): Promise<void> {}
