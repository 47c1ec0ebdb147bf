import { Linking } from 'react-native';
import type { Way } from '@/lib/plans/place';
import { refuse } from '@/lib/refusal';
import { lookUpPlace, openDirections, searchMaps } from './maps';

export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url).catch(() =>
    refuse('unavailable', 'That link could not be opened.'),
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
