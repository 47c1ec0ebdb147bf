import Constants from 'expo-constants';
import { portsAround } from '../ports';

// The app came from the web function or, on a phone, from Metro: either is in the stack's block of ports.
const [hostname = '', port] = (
  Constants.expoConfig?.hostUri ?? window.location.host
).split(':');

export const host = hostname;
export const ports = portsAround(Number(port));
export const tryOutUrl = `http://${host}:${ports.tryOut}`;
export const firestorePort = (
  ports.phones.find(({ app }) => app === Number(port)) ?? ports
).firestore;
