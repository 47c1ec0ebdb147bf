import { Button } from '@/components/Button';
import { MapPin } from '@/components/MapPin';
import type { Position } from '@/lib/places/landmarks';
import { backend } from '@/services/backend';
import { openDirections } from '@/services/otherApps';
import { toastError } from '@/utils/toasts';

type Props = Position & {
  name: string;
  address: string | null;
  district: string;
};

export function Whereabouts(place: Props) {
  return (
    <>
      <MapPin {...place} hasMapsKey={backend().config.hasMapsKey} />
      <Button
        small
        kind="tinted"
        tone="sky"
        icon="directions"
        label="Directions"
        onPress={() => openDirections(place).catch(toastError)}
      />
    </>
  );
}
