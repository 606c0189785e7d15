import { LinearGradient } from 'expo-linear-gradient';
import type { LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

export function HorizontalGradient(props: Omit<LinearGradientProps, 'start' | 'end'>): ReactNode {
  return <LinearGradient start={[0, 0]} end={[1, 0]} {...props} />;
}
