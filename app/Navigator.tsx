import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { STACK_SCREENS, type Routes } from '@/screens/routes';
import { colors } from '@/theme';
import { createLinking } from './linking';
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
  return (
    <NavigationContainer
      theme={THEME}
      linking={createLinking()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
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
