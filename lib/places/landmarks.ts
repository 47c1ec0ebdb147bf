import type { Area } from './areas';

export type Position = { lat: number; lng: number };

export type Landmark = Position & {
  id: string;
  name: string;
  otherNames?: string[];
  kind: 'mall' | 'campus' | 'station' | 'airport';
  /** Smallest first. */
  areas: [Area, ...Area[]];
  /** From its centre to about its edge, in metres. */
  radius: number;
};

/** On a flat map, which at Manila's latitude and the metro's size errs by under 1%. */
export const metresBetween = (a: Position, b: Position) =>
  Math.sqrt(
    ((a.lat - b.lat) * 110_600) ** 2 + ((a.lng - b.lng) * 107_700) ** 2,
  );

/** Rounded up to a step, since neither a mall's edge nor a tenant's pin is exact. */
export function metresFrom(landmark: Landmark, position: Position): number {
  const metres = metresBetween(landmark, position) - landmark.radius;
  const step = metres <= 1000 ? 200 : 500;
  return Math.max(1, Math.ceil(metres / step)) * step;
}

export const formatDistance = (metres: number) =>
  metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`;
