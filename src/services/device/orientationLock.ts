import { DeviceType, deviceType } from 'expo-device';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

/** Info.plist can declare orientations per device class; the Android manifest cannot. */
export function lockPhoneToPortrait(): void {
  if (Platform.OS === 'android' && deviceType === DeviceType.PHONE) {
    void lockAsync(OrientationLock.PORTRAIT_UP);
  }
}
