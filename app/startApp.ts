import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { installBackend, type Backend } from '@/services/backend';
import { watchConnection } from '@/services/connection';
import { migrateDevice } from '@/services/migrations/migrateDevice';
import { watchSession } from '@/services/session';
import { storage } from '@/services/storage';
import { loadAccountCode, startFailed } from './accountCode';
import { App } from './App';

/** The composition root: an entry point hands it Firebase and the gateways. */
export function startApp(backend: Backend): void {
  installBackend(backend);
  watchConnection();
  watchSession({
    migrated: migrateDevice(
      storage,
      async () => (await loadAccountCode()).DEVICE_STEPS,
    ),
    open: async (identity) => (await loadAccountCode()).openSession(identity),
    onFailure: () => startFailed.set(true),
  });
  // The rest of the app downloads while a newcomer types and fetches their code.
  if (Platform.OS === 'web')
    window.addEventListener('input', loadAccountCode, { once: true });
  registerRootComponent(App);
}
