export const FINGERPRINTS = ['AB', 'CD'].map((pair) =>
  Array(32).fill(pair).join(':'),
);

export const EXAMPLE_SETTINGS = {
  SALUSALO_PROJECT_ID: 'demo-release',
  SALUSALO_FIREBASE_API_KEY: 'example-key',
  SALUSALO_PUBLIC_URL: 'https://eat.example.com',
  SALUSALO_CONTACT_EMAIL: 'team@example.com',
  SALUSALO_APP_ID: 'com.example.salusalo',
  SALUSALO_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  SALUSALO_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  SALUSALO_APPLE_TEAM_ID: 'TEAM123456',
  SALUSALO_APPLE_KEY_ID: 'KEY1234567',
  SALUSALO_ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(','),
  SALUSALO_MAPS_KEY_ANDROID: 'android-maps',
  SALUSALO_MAPS_KEY_IOS: 'ios-maps',
};

/** Blank, not absent, so that a developer's own `.env` cannot fill them in. */
export const NO_SETTINGS = Object.fromEntries(
  Object.keys(EXAMPLE_SETTINGS).map((name) => [name, '']),
);
