import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsGuest } from '@/hooks/useSession';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { GuestHomeScreen } from '@/screens/guests/GuestHomeScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { GuideScreen } from '@/screens/places/GuideScreen';
import { SearchScreen } from '@/screens/places/SearchScreen';
import type { TabRoutes } from '@/screens/routes';
import { colors, size } from '@/theme';
import { haptics } from '@/utils/haptics';
import { screenLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Search: 'search',
  Guide: 'workspace-premium',
  Profile: 'person',
};

export function Tabs() {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  if (useIsGuest())
    return (
      <Tab.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={() => <View style={{ height: insets.bottom }} />}
      >
        <Tab.Screen name="Home" component={GuestHomeScreen} />
      </Tab.Navigator>
    );
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenListeners={{ tabPress: haptics.tap }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ color }) => (
          <Icon name={ICONS[route.name]} size={26} color={color} />
        ),
        tabBarActiveTintColor: colors.orange,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ color }) => (
          <Text variant="pill" allowFontScaling={false} style={{ color }}>
            {route.name}
          </Text>
        ),
        tabBarStyle: {
          height: size.tabBar + insets.bottom,
          paddingHorizontal: Math.max(0, (width - size.column) / 2),
        },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
