import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationSensor } from '../Sensors';

const MAX_POSITION_AGE_MS = 15 * 60_000;

export function createLocationSensor(): LocationSensor {
  return {
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
    async getPosition() {
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await getCurrentPositionAsync({
          accuracy: Accuracy.Low,
          mayShowUserSettingsDialog: false,
        }));
      return { latitude: coords.latitude, longitude: coords.longitude };
    },
  };
}
