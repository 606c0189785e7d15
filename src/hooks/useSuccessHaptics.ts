import { useSetting } from './useSettings';
import { useServices } from '../context/ServicesContext';

/** Returns a function that gives the haptic feedback for a correct answer, if the setting is on. */
export function useSuccessHaptics(): () => void {
  const { haptics } = useServices();
  const isEnabled = useSetting('haptics');
  return () => {
    if (isEnabled) {
      haptics.notifySuccess();
    }
  };
}
