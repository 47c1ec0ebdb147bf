import { List, ListRow } from '@/components/List';
import { formatPhone } from '@/lib/account/phone';
import { callNumber, lookUpPlace } from '@/services/otherApps';
import { toastError } from '@/utils/toasts';

export type Place = { name: string; phone: string | null };

type Props = { place: Place; callLabel: string };

export function ContactRow({ place: { name, phone }, callLabel }: Props) {
  return (
    <List>
      {phone ? (
        <ListRow
          icon="call"
          color="sky"
          title={callLabel}
          hint={formatPhone(phone)}
          onPress={() => callNumber(phone).catch(toastError)}
        />
      ) : (
        <ListRow
          icon="map"
          color="sky"
          title="Look it up in Maps"
          hint="We have no number for this place."
          onPress={() => lookUpPlace(name).catch(toastError)}
        />
      )}
    </List>
  );
}
