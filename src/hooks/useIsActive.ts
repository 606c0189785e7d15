import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** True while the screen is focused and the app is in the foreground. */
export function useIsActive(): boolean {
  const [status, setStatus] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setStatus);
    return () => subscription.remove();
  }, []);
  return useIsFocused() && status !== 'background' && status !== 'inactive';
}
