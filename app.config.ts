import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_LINK_PREFIXES, APP_SCHEME } from './lib/paths';
import { version } from './package.json';
import { readSettings } from './scripts/settings';
import type { AppConfig } from './services/backend';
import { colors } from './theme';

const settings = readSettings();
const host = new URL(settings.PUBLIC_URL).host;
const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId } =
  settings;

const extra: AppConfig = {
  firebase: {
    projectId: settings.PROJECT_ID,
    apiKey: settings.FIREBASE_API_KEY,
    authDomain: `${settings.PROJECT_ID}.firebaseapp.com`,
  },
  publicUrl: settings.PUBLIC_URL,
  contactEmail: settings.CONTACT_EMAIL,
  google: webClientId && iosClientId ? { webClientId, iosClientId } : undefined,
  hasMapsKey: Boolean(settings.MAPS_KEY_ANDROID),
};

// The stores want a whole number that rises with each upload: 2.1.3 is 2001003.
const buildNumber = version
  .split('.')
  .reduce((number, part) => number * 1000 + Number(part), 0);

const FACE_ID = 'Salusalo uses Face ID to unlock the app, if you turn that on.';
const PHOTOS =
  'Salusalo uses the photos that you choose for a receipt, a review or your payment QR code.';

const collected = (type: string, linked: boolean) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: [
    `NSPrivacyCollectedDataTypePurpose${linked ? 'AppFunctionality' : 'Analytics'}`,
  ],
});

const LINKED_DATA = [
  'PreciseLocation',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PaymentInfo',
  'PhotosorVideos',
  'OtherUserContent',
  'UserID',
  'DeviceID',
];

// What React Native, AsyncStorage and expo-file-system call, each with Apple's reason code.
const ACCESSED_APIS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const plugins: NonNullable<ExpoConfig['plugins']> = [
  'expo-apple-authentication',
  // An app built with the iOS 27 SDK is stopped at launch unless it uses scenes.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 140,
      backgroundColor: colors.page,
    },
  ],
  ['expo-local-authentication', { faceIDPermission: FACE_ID }],
  ['expo-secure-store', { faceIDPermission: FACE_ID }],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Salusalo checks that you are at the restaurant when you check in. Your position is not stored.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // The library links Core Motion, so Apple refuses an upload that lacks this text.
      motionUsagePermission:
        'Salusalo does not read your motion or fitness activity.',
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission:
        'Salusalo adds an outing to your calendar when you ask it to.',
      remindersPermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission:
        'Salusalo uses the camera to photograph a receipt, or a dish for your review.',
      photosPermission: PHOTOS,
      microphonePermission: false,
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: PHOTOS,
      savePhotosPermission:
        'Salusalo saves a payment QR code to your photos when you ask it to.',
      granularPermissions: [],
    },
  ],
  [
    'react-native-maps',
    {
      androidGoogleMapsApiKey: settings.MAPS_KEY_ANDROID,
      iosGoogleMapsApiKey: settings.MAPS_KEY_IOS,
    },
  ],
];
if (iosClientId) {
  plugins.push([
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
  ]);
}

const config: ExpoConfig = {
  name: 'Salusalo',
  slug: 'salusalo',
  scheme: APP_SCHEME,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: settings.APP_ID,
    buildNumber: String(buildNumber),
    usesAppleSignIn: true,
    associatedDomains: [`applinks:${host}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...LINKED_DATA.map((type) => collected(type, true)),
        collected('ProductInteraction', false),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(
        ([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        }),
      ),
    },
  },
  android: {
    package: settings.APP_ID,
    versionCode: buildNumber,
    // A backup would carry the sign-in and the saved bills off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: colors.page,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: APP_LINK_PREFIXES.map((pathPrefix) => ({
          scheme: 'https',
          host,
          pathPrefix,
        })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins,
  extra,
};

export default config;
