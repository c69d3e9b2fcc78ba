import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins.js';
import { appId, pathPrefixes } from './domain/appLinks.json';
import { version } from './package.json';

const BRAND = '#FF7A33';

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };
// The plugins fail without a platform's file. With one file of the two, that failure names the missing one.
const hasFirebase = Object.values(FIREBASE_FILES).some(existsSync);
const firebaseFiles = hasFirebase ? FIREBASE_FILES : undefined;

const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

/** The site whose shared links open the app. The platforms take only https. */
const linkedHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];

const linksTo = (host: string) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: pathPrefixes.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
});

const accessed = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const collected = (type: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const COLLECTED = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PaymentInfo',
  'OtherUserContent',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'Fitness',
  'OtherDataTypes',
];

const config: ExpoConfig = {
  name: 'Race Entry',
  slug: 'race-entry',
  version,
  scheme: 'raceentry',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  extra: { hasFirebase },
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebaseFiles?.ios,
    associatedDomains: linkedHost ? [`applinks:${linkedHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [...COLLECTED, ...(hasFirebase ? ['CrashData'] : [])].map(collected),
      NSPrivacyAccessedAPITypes: [
        accessed('UserDefaults', 'CA92.1'),
        accessed('FileTimestamp', 'C617.1'),
        accessed('SystemBootTime', '35F9.1'),
        accessed('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles?.android,
    intentFilters: linkedHost ? [linksTo(linkedHost)] : undefined,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    // Added by the template and by libraries, for things that the app never does.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ]
      .map((name) => `android.permission.${name}`)
      .concat('com.google.android.c2dm.permission.RECEIVE'),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#050505' },
      },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    // Only iOS 16 asks. Later versions, and Android, open the calendar's own form without access.
    [
      'expo-calendar',
      {
        calendarPermission:
          '大会や締切をカレンダーに追加します。 To add a race or a deadline to your calendar.',
        remindersPermission: false,
      },
    ],
    // A build with the iOS 27 SDK crashes at launch without the scene life cycle.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(hasFirebase && { useFrameworks: 'dynamic' }) } },
    ],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};

// expo-notifications brings remote push on both platforms, and our notifications are all local.
function withoutRemotePush(app: ExpoConfig): ExpoConfig {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  // With Firebase's files in place, its messaging library would register the device with Google at launch.
  const unregistered = withAndroidManifest(app, (project) => {
    const application = getMainApplicationOrThrow(project.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return project;
  });
  // A change registered first is applied last.
  return withEntitlementsPlist(unregistered, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
}

export default withoutRemotePush(config);
