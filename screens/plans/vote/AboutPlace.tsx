import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { showMenu } from '@/components/Dialogs';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import {
  addressOf,
  pageParamsOf,
  readLink,
  wayTo,
  type PlanPlace,
} from '@/lib/plans/place';
import { openLink, showTheWay } from '@/services/otherApps';
import { colors, radius } from '@/theme';
import { toastError } from '@/utils/toasts';
import { PlaceThumb } from '../place/PlaceFacts';

type Props = { place: PlanPlace; size: number };

/** A place's picture, which opens its page or else whatever was given about it. */
export const AboutPlace = memo(function AboutPlace({ place, size }: Props) {
  const { navigate } = useNavigation();
  const { name, listing } = place;
  const way = wayTo(place);
  const link = readLink(place.own?.link);
  if (!way) return <PlaceThumb place={place} size={size} />;

  const open = () =>
    listing
      ? navigate('Restaurant', pageParamsOf(listing))
      : showMenu(name, [
          way.by !== 'link' && {
            label: 'Find it on a map',
            hint: addressOf(place),
            icon: 'map',
            onPress: () => showTheWay(name, way).catch(toastError),
          },
          !!link && {
            label: `Open ${link.host}`,
            icon: 'open-in-new',
            onPress: () => openLink(link.url).catch(toastError),
          },
        ]);

  return (
    <Touchable aria-label={`About ${name}`} onPress={open}>
      <PlaceThumb place={place} size={size} />
      <View style={styles.badge}>
        <Icon name="info" size={16} color={colors.text} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 1,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
