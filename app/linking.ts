import {
  CommonActions,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { APP_SCHEME, appLinkPath } from '@/lib/paths';
import type { Routes } from '@/screens/routes';
import { backend } from '@/services/backend';
import { openedLink } from '@/services/openedLink';
import { STACK_SCREENS } from './stackScreens';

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

const identify = (route?: { name: string; params?: object }) =>
  JSON.stringify([route?.name, route?.params]);

function followLink(
  navigation: NavigationContainerRef<Routes>,
  path: string,
): void {
  const target = getStateFromPath(path, CONFIG)?.routes.at(-1);
  // An invite stays until the Join screen has an answer to it.
  if (target?.name !== 'Join') openedLink.set(null);
  // In a browser the address has already opened it.
  if (!target || identify(target) === identify(navigation.getCurrentRoute()))
    return;
  // A second invite takes the first one's place. Any other screen keeps its unsaved work.
  navigation.dispatch(
    target.name === 'Join'
      ? CommonActions.navigate(target.name, target.params)
      : StackActions.push(target.name, target.params),
  );
}

/** Opens the link that is waiting, and each one after it until the returned function is called. */
export function followLinks(navigation: NavigationContainerRef<Routes>) {
  function follow() {
    const path = openedLink.get();
    if (path) followLink(navigation, path);
  }
  follow();
  return openedLink.subscribe(follow);
}
