import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { z } from 'zod/v3';
import { logError } from '@/lib/log';
import { APP_SCHEME, appLinkPath } from '@/lib/paths';
import { HOUR } from '@/lib/time';
import { backend } from './backend';
import { savedValue } from './savedValue';

/**
 * The path of the last app link that was opened and not yet dealt with. It belongs
 * to no account, so it outlasts sign-in, the lock and a restart.
 */
export const openedLink = savedValue('openedLink', z.string());

function keep(url: string | null) {
  const path = url && appLinkPath(url);
  if (path) openedLink.set(path);
}

/** Goes on to `path` once there is a navigator, which in a browser starts at the address. Null is Home. */
export function continueAt(path: string | null): void {
  openedLink.set(path);
  if (Platform.OS === 'web') history.replaceState(null, '', path ?? '/');
}

export function watchLinks() {
  Linking.getInitialURL().then(keep, (error) =>
    logError('Could not read the launch link', error),
  );
  // In a browser every link loads the page afresh.
  if (Platform.OS === 'web') return;
  const watch = Linking.addEventListener('url', ({ url }) => keep(url));
  return () => watch.remove();
}

/** Chat apps open links in a browser of their own, even when the app is installed. */
export const mayHaveApp = () =>
  Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

export function openInApp(path: string): void {
  // Android shows an error page for an unknown scheme, but an intent can fall back to here.
  const fallback = encodeURIComponent(window.location.href);
  void Linking.openURL(
    navigator.userAgent.includes('Android')
      ? `intent:/${path}#Intent;scheme=${APP_SCHEME};S.browser_fallback_url=${fallback};end`
      : `${APP_SCHEME}:/${path}`,
  );
}

const keptSchema = z.object({
  token: z.string(),
  id: z.string(),
  at: z.number(),
});

/** The last tap on a link's page, until it is stored or taken back. It outlasts a reload and a sign-in. */
export const keptChoice = savedValue('keptChoice', keptSchema);

export const keepChoice = (token: string, id: string) =>
  keptChoice.set({ token, id, at: backend().clock.now() });

/** After an hour, whoever holds the device may be someone else. */
export const choiceOn = (
  token: string,
  kept?: z.infer<typeof keptSchema> | null,
) =>
  kept?.token === token && backend().clock.now() < kept.at + HOUR
    ? kept.id
    : undefined;

export function dropOpenedLink(): void {
  openedLink.set(null);
  keptChoice.set(null);
}
