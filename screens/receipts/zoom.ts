import type { ReactNode } from 'react';

export const MOST_ZOOM = 6;

/** At a zoom of 1 the children are as wide as the view. */
export type ZoomableProps = {
  zoom: number;
  /** How far down the children, from 0 to 1, the view is centred at first. */
  focus: number;
  onZoom(zoom: number): void;
  children: ReactNode;
};

export function withinZoom(zoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, 1), MOST_ZOOM);
}
