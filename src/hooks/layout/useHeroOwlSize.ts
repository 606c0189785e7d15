import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_FRACTION = 0.25;

/** The size of an owl that is a screen's main picture. */
export function useHeroOwlSize(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
}
