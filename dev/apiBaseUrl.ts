import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_API_PORT = 4000;

/** The API runs on Metro's host, so a phone on the same network reaches it with no set-up. */
export function getDevApiBaseUrl(): string {
  const metroHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost ?? 'localhost'}`);
  return `http://${hostname}:${DEV_API_PORT}`;
}
