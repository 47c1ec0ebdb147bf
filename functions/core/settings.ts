export type ServerSettings = {
  /** Where the web function is reached, with no trailing slash. */
  publicUrl: string;
  /** The folder that holds the app's web build. */
  webRoot: string;
  contactEmail: string;
  /** The iOS bundle identifier and Android package name. */
  appId: string;
  androidCertFingerprints: string[];
  apple: {
    origin: string;
    teamId: string;
    keyId: string;
    privateKey: string;
  } | null;
};
