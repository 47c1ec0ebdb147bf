/** The device features that an entry point may replace with stand-ins. */

export type Network = {
  /** Calls back with the present state, and on each change. */
  watch(onChange: (online: boolean) => void): void;
};

export type Position = { lat: number; lng: number };

export type Locator = {
  /** Never prompts. */
  isDenied(): Promise<boolean>;
  /** Prompts if need be. Null when permission is denied. */
  locate(): Promise<Position | null>;
};

export type Biometrics = {
  isAvailable(): Promise<boolean>;
  /** A failed check falls back to the device's passcode. */
  check(): Promise<boolean>;
};
