import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useOwlPanelStore } from '../../context/OwlPanelContext';
import type { OwlTarget } from '../../utils/tutor/owlTarget';

/**
 * Returns a function that opens the owl. While the calling screen is focused the conversation is
 * about `target`, also in a side panel that was open already.
 */
export function useOpenOwl(target?: OwlTarget): () => void {
  const panelStore = useOwlPanelStore();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!target || !isFocused) {
      return undefined;
    }
    panelStore.setState({ target });
    return () => {
      if (panelStore.getState().target === target) {
        panelStore.setState({ target: undefined });
      }
    };
  }, [panelStore, target, isFocused]);

  return () => {
    Keyboard.dismiss();
    panelStore.setState({ isOpen: true });
  };
}
