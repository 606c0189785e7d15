import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
