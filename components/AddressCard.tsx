import { List, ListRow } from './List';

export type Pin = {
  name: string;
  address: string | null;
  district: string;
  lat: number;
  lng: number;
};

export function AddressCard({ address, district }: Pin) {
  return (
    <List>
      <ListRow
        icon="place"
        title={district}
        hint={address ?? 'Street address not listed'}
      />
    </List>
  );
}
