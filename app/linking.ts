import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { APP_SCHEME, appLinkPath, isInvitePath } from '@/lib/paths';
import { STACK_SCREENS, type Routes } from '@/screens/routes';
import { backend } from '@/services/backend';
import { openedLink } from '@/services/openedLink';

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
    prefixes: [`${APP_SCHEME}://`, backend().config.publicUrl],
    // App links can arrive before there is a navigator, so they come through `openedLink`.
    filter: (url) => !appLinkPath(url),
    config: CONFIG,
  };
}

export function followLink(
  navigation: NavigationContainerRef<Routes>,
  path: string,
): void {
  const state = getStateFromPath(path, CONFIG);
  const action = state && getActionFromState(state, CONFIG);
  // An invite stays until the Join screen has an answer to it.
  if (!action || !isInvitePath(path)) openedLink.set(null);
  if (action) navigation.dispatch(action);
}
