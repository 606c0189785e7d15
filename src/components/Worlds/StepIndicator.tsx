import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { BRAND, SPACE } from '../../theme';
import { AppText } from '../AppText';

interface StepIndicatorProps<Step> {
  steps: readonly Step[];
  currentStep: Step;
}

export function StepIndicator<Step extends string>({
  steps,
  currentStep,
}: StepIndicatorProps<Step>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const currentIndex = steps.indexOf(currentStep);
  return (
    <View
      accessible
      role="group"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${currentStep}`}
      style={styles.row}
    >
      {steps.map((step, index) => (
        <View
          key={step}
          style={[styles.step, isLargeText && index === currentIndex && styles.wideStep]}
        >
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? BRAND.fill : colors.track },
            ]}
          />
          <AppText
            variant="overline"
            tone={index === currentIndex ? 'brand' : 'textSecondary'}
            numberOfLines={1}
          >
            {isLargeText && index !== currentIndex ? index + 1 : step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1, gap: SPACE.xs },
  wideStep: { flex: 6 },
  bar: { height: 4, borderRadius: 2 },
});
