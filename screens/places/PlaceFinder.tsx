import { useState } from 'react';
import { List, ListRow } from '@/components/List';
import { TextField } from '@/components/TextField';
import { Unloaded } from '@/components/Unloaded';
import { useAnswer } from '@/hooks/useAnswer';

export function PlaceFinder({
  onPick,
}: {
  onPick?(restaurantId: string): void;
}) {
  const [text, setText] = useState('');
  const found = useAnswer('searchPlaces', { text });
  return (
    <>
      <TextField
        label="Search restaurants"
        hideLabel
        icon="search"
        value={text}
        onChangeText={setText}
      />
      {found.status === 'ready' ? (
        <List>
          {found.data.results.map(({ id, name, area }) => (
            <ListRow
              key={id}
              title={name}
              hint={area}
              onPress={onPick && (() => onPick(id))}
            />
          ))}
        </List>
      ) : (
        <Unloaded state={found} what="restaurants" />
      )}
    </>
  );
}
