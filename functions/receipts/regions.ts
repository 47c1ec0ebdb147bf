import {
  gapBetween,
  isLong,
  slantOf,
  usualHeight,
  type Box,
} from '@/lib/receipts/layout/boxes';
import { bestBy, clusterBy, rankBy } from '@/lib/receipts/ranking';
import { findBlobs, splitRows, type HeatMap, type Point } from './blobs';

/** `sag` is how far the middle of the print hangs below its ends. */
export type Region = Box & { sag: number };

/** The detector marks only the core of the print. This is how much it shrinks it. */
const SHRINKAGE = 1.5;

/** Four columns of the longest bill, and a bound on the time that any photo can take. */
const MOST_BLOBS = 1300;

const meanOf = (points: Point[], value: (point: Point) => number) =>
  points.reduce((total, point) => total + value(point), 0) / points.length;

/** Fits a parabolic band to some points, along their principal axis unless given a direction. */
function fitRegion(points: Point[], direction?: number): Region {
  const x = meanOf(points, (point) => point.x);
  const y = meanOf(points, (point) => point.y);
  const angle =
    direction ??
    Math.atan2(
      2 * meanOf(points, (point) => (point.x - x) * (point.y - y)),
      meanOf(points, (point) => (point.x - x) ** 2 - (point.y - y) ** 2),
    ) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = (point: Point) => (point.x - x) * cos + (point.y - y) * sin;
  const across = (point: Point) => (point.y - y) * cos - (point.x - x) * sin;

  const spread = meanOf(points, (point) => along(point) ** 2);
  const bow = (point: Point) => along(point) ** 2 - spread;
  const curve =
    meanOf(points, (point) => bow(point) * across(point)) /
      meanOf(points, (point) => bow(point) ** 2) || 0;
  const start = points.reduce(
    (least, point) => Math.min(least, along(point)),
    0,
  );
  const end = points.reduce((most, point) => Math.max(most, along(point)), 0);
  const length = end - start + 1;
  // An even band of thickness t has a variance of t² / 12.
  const thickness =
    Math.sqrt(
      12 * meanOf(points, (point) => (across(point) - curve * bow(point)) ** 2),
    ) || 1;
  const margin = (SHRINKAGE * length * thickness) / (length + thickness);
  return {
    x: x + (cos * (start + end)) / 2,
    y: y + (sin * (start + end)) / 2,
    width: length + margin,
    height: thickness + margin,
    angle,
    sag: length > 12 * thickness ? -curve * (length / 2) ** 2 : 0,
  };
}

/** Pieces of one phrase are read better, and sooner, together. */
function adjoin(a: Region, b: Region, height: number) {
  const [longer, shorter] = a.width > b.width ? [a, b] : [b, a];
  const join =
    shorter.x + (Math.sign(longer.x - shorter.x) * shorter.width) / 2;
  const levelAtJoin = ({ x, y, angle }: Region) =>
    y + (join - x) * Math.tan(angle);
  const isMark = shorter.width < 1.2 * height;
  return (
    gapBetween(a, b) < (isMark ? 0.9 : 0.2) * height &&
    gapBetween(a, b) > -1.5 * height &&
    Math.abs(levelAtJoin(a) - levelAtJoin(b)) < 0.25 * height
  );
}

/** The phrases on a heat map. `place` says where one of its pixels lies. */
export function findRegions(
  heat: HeatMap,
  place: (pixel: Point) => Point,
): Region[] {
  const blobs = rankBy(findBlobs(heat), (blob) => blob.length).slice(
    0,
    MOST_BLOBS,
  );
  const rough = blobs.map((blob) => fitRegion(blob));
  const slant = slantOf(rough);
  // Steep print is only measured, so that the page can be turned and looked at again.
  if (Math.abs(slant) > Math.PI / 5)
    return blobs.map((blob) => fitRegion(blob.map(place)));

  const tall = 1.3 * usualHeight(rough);
  const pieces = blobs
    .flatMap((blob, index) =>
      rough[index]!.height > tall ? splitRows(blob, Math.tan(slant)) : [blob],
    )
    .map((blob) => blob.map(place))
    .map((points) => ({ points, region: fitRegion(points) }));
  const guides = pieces.map(({ region }) => region).filter(isLong);
  const height = usualHeight(pieces.map(({ region }) => region));
  /** A short piece, such as a lone digit, takes its direction and least height from its neighbour. */
  function settle(points: Point[], region = fitRegion(points)): Region {
    if (region.width > 2 * region.height && region.width > height)
      return region;
    const neighbour = bestBy(
      guides,
      ({ x, y }) => -Math.hypot(x - region.x, 3 * (y - region.y)),
    );
    const turned = fitRegion(points, neighbour?.angle ?? 0);
    return {
      ...turned,
      height: Math.max(turned.height, 0.85 * (neighbour?.height ?? 0)),
    };
  }

  return clusterBy(
    pieces.map(({ points, region }) => ({
      points,
      region: settle(points, region),
    })),
    (a, b) => adjoin(a.region, b.region, height),
  ).map((phrase) =>
    phrase.length === 1
      ? phrase[0]!.region
      : settle(phrase.flatMap(({ points }) => points)),
  );
}
