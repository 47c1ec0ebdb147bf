import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors, radius } from '@/theme';
import { AddressCard, type Pin } from './AddressCard';

/** About 600 m across. */
const SPAN = { latitudeDelta: 0.003, longitudeDelta: 0.006 };

/** With no key the map would crash Android, so the address stands alone. */
export function MapPin({ hasMapsKey, ...pin }: Pin & { hasMapsKey: boolean }) {
  const coordinate = { latitude: pin.lat, longitude: pin.lng };
  return (
    <>
      {hasMapsKey && (
        <View
          accessible
          role="img"
          aria-label={`Map of ${pin.name}`}
          style={styles.frame}
        >
          <MapView
            liteMode
            provider={PROVIDER_GOOGLE}
            region={{ ...coordinate, ...SPAN }}
            toolbarEnabled={false}
            style={StyleSheet.absoluteFill}
          >
            <Marker coordinate={coordinate} pinColor={colors.orange} />
          </MapView>
        </View>
      )}
      <AddressCard {...pin} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 168,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
    // A drag over the map scrolls the page.
    pointerEvents: 'none',
  },
});
