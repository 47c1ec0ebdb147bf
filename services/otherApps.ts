import { Linking, Platform } from 'react-native';
import type { Position } from '@/lib/places/landmarks';
import type { Way } from '@/lib/plans/place';
import { refuse } from '@/lib/refusal';

async function open(url: string, ifNoApp: string): Promise<void> {
  await Linking.openURL(url).catch(() => refuse('unavailable', ifNoApp));
}

/** Opens the browser or, on the web, a new tab. */
export const openLink = (url: string) =>
  open(url, 'That link could not be opened.');

export const callNumber = (e164: string) =>
  open(`tel:${e164}`, 'This device cannot make calls.');

const openMaps = (url: string) => open(url, 'No maps app could be opened.');

/** The maps app knows where the phone is, so we never ask for a position. */
export async function openDirections({
  name,
  lat,
  lng,
}: Position & { name: string }): Promise<void> {
  const pin = `${lat},${lng}`;
  // Android reads a label up to the first closing bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await openMaps(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${pin}&q=${label}`,
      android: `geo:${pin}?q=${pin}(${label})`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${pin}`,
    }),
  );
}

/** For a place that we know only by name. */
export const lookUpPlace = (name: string) =>
  searchMaps(`${name}, Metro Manila`);

async function searchMaps(text: string): Promise<void> {
  const words = encodeURIComponent(text);
  await openMaps(
    Platform.select({
      ios: `https://maps.apple.com/?q=${words}`,
      android: `geo:0,0?q=${words}`,
      default: `https://www.google.com/maps/search/?api=1&query=${words}`,
    }),
  );
}

export function showTheWay(name: string, way: Way): Promise<void> {
  switch (way.by) {
    case 'pin':
      return openDirections({ name, ...way });
    case 'link':
      return openLink(way.url);
    case 'address':
      return searchMaps(way.address);
    case 'name':
      return lookUpPlace(name);
  }
}
