import type { ViewStyle } from 'react-native';

export const ELEVATION = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.12)' },
  raised: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.14)' },
  glow: { boxShadow: '0 4px 16px rgba(249, 115, 22, 0.4)' },
} satisfies Record<string, ViewStyle>;
