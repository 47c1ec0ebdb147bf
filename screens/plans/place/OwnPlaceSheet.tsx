import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { List, ListRow, SwitchRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { ownPlaceFields, sortPasted } from '@/lib/plans/ownPlace';
import { readLink, type OwnPlace } from '@/lib/plans/place';
import { LocationPicker } from '../../places/LocationPicker';

type Props = {
  start: OwnPlace;
  busy?: boolean;
  problem?: string | null;
  onDone(place: OwnPlace): unknown;
  onClose(): void;
};

export function OwnPlaceSheet({ start, onDone, ...sheet }: Props) {
  const { name, address = '', link = '' } = start;
  const { control, handleSubmit, setValue, formState } = useCheckedForm(
    ownPlaceFields,
    { home: false, ...start, ...sortPasted({ name, address, link }) },
  );
  const typed = useWatch({ control });
  const host = readLink(typed.link)?.host;
  const [locating, setLocating] = useState(false);
  function setLandmark(landmark: OwnPlace['landmark']) {
    setValue('landmark', landmark, { shouldDirty: true });
    setLocating(false);
  }

  if (locating)
    return (
      <Sheet
        title="Mall or campus"
        onClose={() => setLocating(false)}
        footer={
          typed.landmark && (
            <Button
              kind="quiet"
              label="None"
              onPress={() => setLandmark(undefined)}
            />
          )
        }
      >
        <LocationPicker
          onLandmark={({ name, lat, lng }) => setLandmark({ name, lat, lng })}
        />
      </Sheet>
    );
  return (
    <FormSheet
      {...sheet}
      title="Our own place"
      dirty={formState.isDirty}
      doneLabel="Use this place"
      onDone={handleSubmit((place) => onDone(place))}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Tita Baby’s, the office pantry"
        autoCapitalize="words"
        autoFocus={!formState.defaultValues?.name}
      />
      <List>
        <SwitchRow
          icon="home"
          title="Someone’s home"
          value={!!typed.home}
          onChange={(home) => setValue('home', home, { shouldDirty: true })}
        />
        <ListRow
          icon="local-mall"
          title="In a mall or campus"
          hint={typed.landmark?.name}
          onPress={() => setLocating(true)}
        />
      </List>
      <FormField
        control={control}
        name="address"
        label="Address or pin (optional)"
        placeholder="12 Mabini St, Pasig, or 14.5547, 121.0244"
      />
      <FormField
        control={control}
        name="link"
        label="Link (optional)"
        placeholder="From Google Maps, Waze or Facebook"
        hint={host && `Leads to ${host}.`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
