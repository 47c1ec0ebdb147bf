import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { installBackend, type Backend } from '@/services/backend';
import { watchConnection } from '@/services/connection';
import { watchServerClock } from '@/services/serverClock';
import { watchSession } from '@/services/session';
import { loadAccountCode } from './accountCode';
import { App } from './App';

/** The composition root: an entry point hands it Firebase and the gateways. */
export function startApp(backend: Backend): void {
  installBackend(backend);
  watchConnection();
  watchServerClock();
  watchSession(async () => (await loadAccountCode()).openSession);
  // The rest of the app downloads while a newcomer types and fetches their code.
  if (Platform.OS === 'web')
    window.addEventListener('input', loadAccountCode, { once: true });
  registerRootComponent(App);
}
