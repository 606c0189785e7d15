import feather from '@iconify-icons/fluent-emoji-flat/feather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { useTheme } from '../context/ThemeContext';

interface ErrorFallbackProps {
  actionLabel: string;
  onAction: () => void;
}

export function ErrorFallback({ actionLabel, onAction }: ErrorFallbackProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={feather}
        message="Something went wrong"
        detail="Everything you have learned so far is still saved."
        action={{ label: actionLabel, onPress: onAction }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
