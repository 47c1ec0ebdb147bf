import { startApp } from '@/app/startApp';
import { connectFirebase } from '@/services/backend';
import { deviceBiometrics } from '@/services/biometrics';
import { readConfig } from '@/services/config';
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
