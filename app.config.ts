import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const APPLICATION_ID = 'app.tawny.mobile';
const BRAND_COLOR = '#F97316';
const LIGHT_BACKGROUND_COLOR = '#F8FAFC';
const DARK_BACKGROUND_COLOR = '#121212';
const SPLASH_IMAGE = './assets/generated/splash-icon.png';
const LOCATION_PURPOSE =
  'Live sky shows the stars above you. Your location never leaves this device.';
const MOTION_PURPOSE = 'Live sky turns the star map as you move. Nothing leaves this device.';
/**
 * Never requested. expo-audio links the recording API and @react-native-ai/apple links Speech, and
 * App Store Connect requires a purpose string for each protected API in the binary (ITMS-90683).
 */
const UNUSED_AUDIO_PURPOSE = 'Tawny only plays sound. It never records or transcribes you.';
const WIDGET = { name: 'TawnyWidget', description: 'Your owl, your streak and the daily moment.' };
/** The shortest period that Android allows. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** Release builds block cleartext HTTP, except that the iOS simulator can reach its host. */
const apiBaseUrlSchema = z.union([
  z.url({ protocol: /^https$/ }),
  z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1)$/ }),
]);

function verifyApiBaseUrl(apiBaseUrl: string | undefined): void {
  if (!apiBaseUrlSchema.safeParse(apiBaseUrl).success) {
    throw new Error(
      `EXPO_PUBLIC_API_BASE_URL is ${apiBaseUrl ? `"${apiBaseUrl}"` : 'not set'}: ` +
        'a production build requires the https:// URL of the API',
    );
  }
}

const config: ExpoConfig = {
  name: 'Tawny',
  slug: 'tawny',
  scheme: 'tawny',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/generated/icon.png',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // iOS draws its own background behind the transparent dark icon.
    icon: { light: './assets/generated/icon.png', dark: SPLASH_IMAGE },
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      NSSpeechRecognitionUsageDescription: UNUSED_AUDIO_PURPOSE,
      RCTAsyncStorageExcludeFromBackup: false,
      // iPads read a key of their own and rotate. Android has one setting for all devices, so
      // `orientation` keeps its default and the app locks Android phones at run time.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/generated/adaptive-icon.png',
      monochromeImage: './assets/generated/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, expo-sensors reports orientation only five times a second from Android 12.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // The Expo template, expo-file-system, expo-location and expo-sensors declare these.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: UNUSED_AUDIO_PURPOSE,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
    // Its own backup rules would exclude the database that holds a guest's progress.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: SPLASH_IMAGE, backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            ...WIDGET,
            displayName: 'Tawny',
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: 'Tawny',
            minWidth: '180dp',
            minHeight: '110dp',
            targetCellWidth: 3,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            previewImage: SPLASH_IMAGE,
            updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
          },
        ],
      },
    ],
    './plugins/withAndroidBackupRules.ts',
    './plugins/withAsyncStorageSize.ts',
    './plugins/withIosSourceMap.ts',
  ],
};

export default function createConfig(): ExpoConfig {
  // Xcode bundles the widget runtime in production mode even when its CONFIGURATION is Debug.
  if (process.env.NODE_ENV === 'production' && process.env.CONFIGURATION !== 'Debug') {
    verifyApiBaseUrl(process.env.EXPO_PUBLIC_API_BASE_URL);
  }
  return config;
}
