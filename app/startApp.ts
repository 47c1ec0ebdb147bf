import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { installBackend, type Backend } from '@/services/backend';
import { watchConnection } from '@/services/connection';
import { migrateDevice } from '@/services/migrations/migrateDevice';
import { watchSession } from '@/services/session';
import { storage } from '@/services/storage';
import { loadAccountCode, startFailed } from './accountCode';
import { App } from './App';

/** The rest of the app downloads while someone fetches their mailed code. A guest's name must not wait behind it. */
function loadForSignIn({ target }: Event) {
  if ((target as HTMLInputElement).autocomplete === 'given-name') return;
  window.removeEventListener('input', loadForSignIn);
  void loadAccountCode();
}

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
  if (Platform.OS === 'web') window.addEventListener('input', loadForSignIn);
  registerRootComponent(App);
}
