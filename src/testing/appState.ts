import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Call before rendering. Returns a function that brings the app back to the foreground. */
export function trackAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => listeners.forEach((listener) => listener('active')));
}
