import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `onBack` is defined, going back calls it and keeps the screen. Any other navigation, such
 * as a deep link, proceeds.
 */
export function useBackInterception(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack?.();
    } else {
      navigation.dispatch(action);
    }
  });
}
