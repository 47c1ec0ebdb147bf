import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { startApp } from '@/app/startApp';
import { connectFirebase, type AppConfig } from '@/services/backend';
import { deviceBiometrics } from '@/services/deviceLock';
import { deviceLocator } from '@/services/locator';
import { deviceNetwork } from '@/services/network';
import { PROJECT_ID } from '../ports';
import { firestorePort, host, ports } from './addresses';
import { createLocalPush, followLocalClock } from './localGateways';
import { withStandIns } from './standIns';

const config: AppConfig = {
  firebase: { projectId: PROJECT_ID, apiKey: 'local', authDomain: host },
  firestore: { host: `${host}:${firestorePort}`, ssl: false },
  publicUrl: `http://${host}:${ports.app}`,
  contactEmail: 'hello@salusalo.example',
  hasMapsKey: false,
};

function emulated(auth: Auth) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  return auth;
}

const firebase = connectFirebase(config);
emulated(firebase.auth);
connectFunctionsEmulator(firebase.functions, host, ports.functions);

startApp({
  config,
  ...firebase,
  createAuth: (...parts) => emulated(firebase.createAuth(...parts)),
  ...withStandIns({
    clock: Date,
    push: createLocalPush(),
    network: deviceNetwork,
    locator: deviceLocator,
    biometrics: deviceBiometrics,
  }),
});
followLocalClock();
