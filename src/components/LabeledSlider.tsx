import Slider from '@react-native-community/slider';
import { clampValue } from '@tawny/domain/math';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityActionEvent } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from '../context/ThemeContext';
import { BRAND, FONT_FAMILY, MIN_TOUCH_SIZE, SPACE } from '../theme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The most screen reader adjustments that it takes to cross the range. */
const MAX_ADJUSTMENT_COUNT = 100;
/** Removes the rounding error of `stepIndex * step`. */
const MAX_DECIMAL_COUNT = 10;

interface LabeledSliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function LabeledSlider({
  label,
  min,
  max,
  step,
  value,
  valueText,
  onChange,
}: LabeledSliderProps): ReactNode {
  const { colors } = useTheme();
  const [dragStartValue, setDragStartValue] = useState<number>();
  // Native accessibility ranges accept only integers.
  const getStepIndex = (position: number): number => Math.round((position - min) / step);
  const stepCount = getStepIndex(max);

  function selectStep(stepIndex: number): void {
    const position = clampValue(min + stepIndex * step, min, max);
    onChange(Number(position.toFixed(MAX_DECIMAL_COUNT)));
  }

  function handleAdjustment({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectStep(getStepIndex(value) + direction * Math.ceil(stepCount / MAX_ADJUSTMENT_COUNT));
  }

  // The native slider ignores `aria-*` props, so its container is the accessibility element.
  return (
    <View
      accessible
      // iOS derives no trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={getStepIndex(value)}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjustment}
    >
      <View aria-hidden style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="smallProse" tone="brand" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          testID="native-slider"
          minimumValue={min}
          maximumValue={max}
          step={step}
          // Passing each value back to the native slider during a drag would make its thumb jump.
          // The library treats a value of 0 as absent.
          value={(dragStartValue ?? value) || Number.EPSILON}
          onSlidingStart={() => setDragStartValue(value)}
          onSlidingComplete={() => setDragStartValue(undefined)}
          // iOS reports a 32-bit float, such as 0.699999988 for 0.7.
          onValueChange={(position) => selectStep(getStepIndex(position))}
          tapToSeek
          minimumTrackTintColor={BRAND.fill}
          maximumTrackTintColor={colors.track}
          thumbTintColor={BRAND.fill}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  label: { flex: 1 },
  value: { fontFamily: FONT_FAMILY.proseBold, fontVariant: ['tabular-nums'] },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -SPACE.xs },
});
