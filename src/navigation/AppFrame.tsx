import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OwlPanel } from '../components/Tutor/OwlPanel';
import { LayoutContext } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';
import { TABLET_MIN_WIDTH } from '../theme';
import { getSidebarWidth, Sidebar } from './Sidebar';
import { useOwlPanelLayout } from './useOwlPanelLayout';

interface AppFrameProps {
  stackState: NavigationState;
  children: ReactNode;
}

/**
 * Surrounds the root stack, so that the sidebar and the owl stay beside every screen. The stack
 * keeps its position in the tree, and so its state, when either appears or disappears.
 */
export function AppFrame({ stackState, children }: AppFrameProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const isTablet = width >= TABLET_MIN_WIDTH;
  const tabsRoute = stackState.routes.find((route) => route.name === 'Tabs');
  const isFullScreen = stackState.routes[stackState.index]?.name === 'World';
  const hasSidebar = isTablet && tabsRoute !== undefined && !isFullScreen;
  const sidebarWidth = hasSidebar ? getSidebarWidth(width) : 0;
  const availableWidth = width - insets.left - insets.right - sidebarWidth;
  const owlPanel = useOwlPanelLayout(availableWidth, stackState.routes[stackState.index]?.key);
  const contentWidth = availableWidth - owlPanel.sideWidth;
  const layout = useMemo(() => ({ isTablet, contentWidth }), [isTablet, contentWidth]);

  return (
    <LayoutContext value={layout}>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.background,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {hasSidebar && (
          <Sidebar
            width={sidebarWidth}
            selectedTabName={getFocusedRouteNameFromRoute(tabsRoute) ?? 'Home'}
            onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
          />
        )}
        <View aria-hidden={owlPanel.isCoveringScreen} style={styles.content}>
          {children}
        </View>
        {owlPanel.isOpen && (
          <OwlPanel sideWidth={owlPanel.sideWidth} onClose={owlPanel.closePanel} />
        )}
      </View>
    </LayoutContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
});
