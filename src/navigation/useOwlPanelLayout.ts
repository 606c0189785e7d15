import { useCallback, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useOwlPanelStore } from '../context/OwlPanelContext';

const MIN_SCREEN_WIDTH = 360;
const MIN_PANEL_WIDTH = 290;
const MAX_PANEL_WIDTH = 360;

interface OwlPanelLayout {
  isOpen: boolean;
  /** The width that the panel takes from the screen: 0 while it is closed or a sheet. */
  sideWidth: number;
  isCoveringScreen: boolean;
  closePanel: () => void;
}

/** `availableWidth` is shared by the screen and the panel. `routeKey` identifies the screen. */
export function useOwlPanelLayout(
  availableWidth: number,
  routeKey: string | undefined,
): OwlPanelLayout {
  const panelStore = useOwlPanelStore();
  const isOpen = useStore(panelStore, (state) => state.isOpen);
  const panelWidth = Math.min(availableWidth - MIN_SCREEN_WIDTH, MAX_PANEL_WIDTH);
  const fitsBesideScreen = panelWidth >= MIN_PANEL_WIDTH;
  const isCoveringScreen = isOpen && !fitsBesideScreen;

  const closePanel = useCallback(() => {
    Keyboard.dismiss();
    panelStore.setState({ isOpen: false });
  }, [panelStore]);

  // A sheet would hide the screen that a lesson chip or a deep link opens.
  const handleRouteChange = useEffectEvent(() => {
    if (isCoveringScreen) closePanel();
  });
  useEffect(() => handleRouteChange(), [routeKey]);

  return {
    isOpen,
    sideWidth: isOpen && fitsBesideScreen ? panelWidth : 0,
    isCoveringScreen,
    closePanel,
  };
}
