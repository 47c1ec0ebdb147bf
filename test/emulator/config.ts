import { listenHost, LOOPBACK, ports } from '@/dev/stack/place';

const reachable = (port: number) => ({ host: listenHost, port });
const internal = (port: number) => ({ host: LOOPBACK, port });

/** The emulators' `firebase.json`. Every service names its host, or it would choose its own. */
export const emulatorConfig = {
  firestore: { rules: 'firestore.rules' },
  functions: { source: 'functions' },
  emulators: {
    auth: reachable(ports.auth),
    firestore: {
      ...internal(ports.firestoreEmulator),
      websocketPort: ports.firestoreSocket,
    },
    functions: reachable(ports.functions),
    hub: internal(ports.hub),
    logging: internal(ports.logging),
    eventarc: internal(ports.eventarc),
    tasks: internal(ports.tasks),
    ui: { enabled: false },
    // Each server test has a project to itself.
    singleProjectMode: false,
  },
};
