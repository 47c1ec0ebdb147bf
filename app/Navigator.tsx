import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useIsGuest } from '@/hooks/useSession';
import { createSignal } from '@/lib/signal';
import { useForgetLostGroups } from '@/screens/groups/useForgetLostGroups';
import { NeedsAccountScreen } from '@/screens/guests/SignInOffer';
import { useEndArrival } from '@/screens/links/Arrived';
import type { Routes } from '@/screens/routes';
import { colors } from '@/theme';
import { createLinking, followLinks } from './linking';
import { screenLayout } from './screenLayout';
import { STACK_SCREENS } from './stackScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.orange,
    background: colors.page,
    card: colors.page,
    border: colors.border,
  },
};

/** Where a guest is, so that signing in goes on from there. */
const guestNavigation = createSignal<InitialState | undefined>(undefined);

export function Navigator() {
  const isGuest = useIsGuest();
  const [resumed] = useState(() =>
    isGuest ? undefined : guestNavigation.get(),
  );
  const navigation = useNavigationContainerRef<Routes>();
  const [linking] = useState(createLinking);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) return followLinks(navigation);
  }, [navigation, ready]);
  useForgetLostGroups();
  useEndArrival();
  const rememberNavigation = () =>
    guestNavigation.set(isGuest ? navigation.getRootState() : undefined);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={resumed}
      onReady={() => {
        setReady(true);
        rememberNavigation();
      }}
      onStateChange={rememberNavigation}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(STACK_SCREENS).map(([name, { component, guests }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={
              isGuest && !guests
                ? NeedsAccountScreen
                : (component as ComponentType)
            }
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
