import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';
import { useSignal } from '@/hooks/useSignal';
import { useForgetLostGroups } from '@/screens/groups/useForgetLostGroups';
import { STACK_SCREENS, type Routes } from '@/screens/routes';
import { openedLink } from '@/services/openedLink';
import { colors } from '@/theme';
import { createLinking, followLink } from './linking';
import { screenLayout } from './screenLayout';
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

export function Navigator() {
  const navigation = useNavigationContainerRef<Routes>();
  const [linking] = useState(createLinking);
  const [ready, setReady] = useState(false);
  const link = useSignal(openedLink);
  useEffect(() => {
    if (ready && link) followLink(navigation, link);
  }, [navigation, ready, link]);
  useForgetLostGroups();

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(STACK_SCREENS).map(([name, { component }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
