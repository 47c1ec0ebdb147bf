import { registerRootComponent } from 'expo';
import { installBackend, type Backend } from '@/services/backend';
import { watchConnection } from '@/services/connection';
import { watchSession } from '@/services/session';
import { App } from './App';

/** The composition root: an entry point hands it Firebase and the gateways. */
export function startApp(backend: Backend): void {
  installBackend(backend);
  watchConnection();
  watchSession();
  registerRootComponent(App);
}
