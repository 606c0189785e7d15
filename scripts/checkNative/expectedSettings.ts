import type { NativeSettings } from './compareSettings';
import { WIDGET_NAME } from '../../src/widgets/widgetName';

export const EXPECTED_ANDROID_SETTINGS: NativeSettings = {
  permissions: [
    // Live sky needs the position to within a few kilometres.
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    'android.permission.INTERNET',
    // expo-audio sets the audio mode for lesson clips.
    'android.permission.MODIFY_AUDIO_SETTINGS',
    // Haptic feedback.
    'android.permission.VIBRATE',
  ],
  screenOrientation: 'unspecified',
  allowBackup: 'true',
  fullBackupContent: '@xml/backup_rules',
  dataExtractionRules: '@xml/data_extraction_rules',
  asyncStorageSizeMb: '200',
  widgetReceivers: [`.widget.${WIDGET_NAME}`],
  // Linked together with react-native-android-widget, these break release builds.
  iosWidgetPackages: [],
};

export const EXPECTED_IOS_SETTINGS: NativeSettings = {
  usageDescriptions: [
    // expo-dev-client finds Metro with it, and its build phase deletes the key from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // This and speech recognition are never requested: app.config.ts gives the reason for both.
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ],
  // The app and its widget extension share files through an app group.
  entitlements: ['com.apple.security.application-groups'],
  extensionPoints: ['com.apple.widgetkit-extension'],
  widgetKinds: [WIDGET_NAME],
  backgroundModes: [],
  iphoneOrientations: ['UIInterfaceOrientationPortrait'],
  ipadOrientations: [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ],
  excludesAsyncStorageFromBackup: false,
  // Without it the release bytecode is larger than the exported bytecode that is checked here.
  writesReleaseSourceMap: true,
};
