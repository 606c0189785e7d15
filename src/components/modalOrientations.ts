import type { ModalProps } from 'react-native';

/** The default on iOS is portrait only. Info.plist still restricts iPhones to portrait. */
export const MODAL_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];
