import type { LinkingOptions } from '@react-navigation/native';
import { STACK_SCREENS, type Routes } from '@/screens/routes';
import { backend } from '@/services/backend';

const CONFIG: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Search: 'search',
        Guide: 'guide',
        Profile: 'profile',
      },
    },
    ...Object.fromEntries(
      Object.entries(STACK_SCREENS).map(([name, { path }]) => [name, path]),
    ),
  },
};

export function createLinking(): LinkingOptions<Routes> {
  return {
    prefixes: ['salusalo://', backend().config.publicUrl],
    config: CONFIG,
  };
}
