import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorFallback } from '../components/ErrorFallback';
import { OwlButton } from '../components/Owl/OwlButton';
import { Screen } from '../components/Screen';
import { useSetting } from '../hooks/useSettings';
import { SPACE } from '../theme';

interface ScreenErrorBoundaryProps {
  children: ReactNode;
}

/** Catches a screen's render error. Resetting the stack unmounts the screen and this boundary. */
export function ScreenErrorBoundary({ children }: ScreenErrorBoundaryProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnboarded = useSetting('isOnboarded');

  function resetStack(): void {
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: isOnboarded ? 'Tabs' : 'Onboarding' }] }),
    );
  }

  return (
    <ErrorBoundary
      fallback={
        <Screen>
          <ErrorFallback actionLabel="Back to Home" onAction={resetStack} />
          {/* The owl button can be the component that threw. */}
          <ErrorBoundary fallback={null}>
            <OwlButton style={[styles.owlButton, { top: insets.top + SPACE.sm }]} />
          </ErrorBoundary>
        </Screen>
      }
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  owlButton: { position: 'absolute', right: SPACE.sm },
});
