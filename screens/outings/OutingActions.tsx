import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { pageParamsOf, wayTo } from '@/lib/plans/place';
import type { Decision, Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { showTheWay } from '@/services/otherApps';
import { colors, radius, space } from '@/theme';
import { toastError } from '@/utils/toasts';
import { useAddToCalendar } from './useCalendar';

type TileProps = { icon: IconName; label: string; onPress(): unknown };

function Tile({ icon, label, onPress }: TileProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} size={22} color={colors.sky} />
      <Text variant="pill" centered>
        {label}
      </Text>
    </Touchable>
  );
}

type Props = { plan: WithId<Plan>; decision: Decision; started: boolean };

export function OutingActions({ plan, decision, started }: Props) {
  const { navigate } = useNavigation();
  const addToCalendar = useAddToCalendar(plan);
  const { name, listing } = decision.restaurant;
  const way = plan.open && wayTo(decision.restaurant);
  if (started && !way && !listing) return null;
  return (
    <Row wrap>
      {way && (
        <Tile
          icon="directions"
          label="Directions"
          onPress={() => showTheWay(name, way).catch(toastError)}
        />
      )}
      {!started && <Tile icon="event" {...addToCalendar} />}
      {listing && (
        <Tile
          icon="storefront"
          label="Restaurant"
          onPress={() => navigate('Restaurant', pageParamsOf(listing))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.input,
  },
});
