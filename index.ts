import { startApp } from '@/app/startApp';
import { connectFirebase, readConfig } from '@/services/backend';
import { deviceBiometrics } from '@/services/deviceLock';
import { deviceLocator } from '@/services/locator';
import { deviceNetwork } from '@/services/network';

const config = readConfig();

startApp({
  config,
  ...connectFirebase(config),
  clock: Date,
  network: deviceNetwork,
  locator: deviceLocator,
  biometrics: deviceBiometrics,
});
