import Slider from '@react-native-community/slider';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from '../context/ThemeContext';
import { BRAND, FONT_FAMILY, MIN_TOUCH_SIZE, SPACE } from '../theme';

interface LabelledSliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function LabelledSlider({
  label,
  min,
  max,
  step,
  value,
  valueText,
  onChange,
}: LabelledSliderProps): ReactNode {
  const { colors } = useTheme();
  const [dragStartValue, setDragStartValue] = useState<number>();
  // Native accessibility ranges accept only integers.
  const getStepIndex = (position: number): number => Math.round((position - min) / step);
  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="smallProse" tone="brand" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={getStepIndex(max)}
        aria-valuenow={getStepIndex(value)}
        aria-valuetext={valueText}
        minimumValue={min}
        maximumValue={max}
        step={step}
        // Passing each value back to the native slider during a drag would make its thumb jump.
        // The library treats a value of 0 as absent.
        value={(dragStartValue ?? value) || Number.EPSILON}
        onSlidingStart={() => setDragStartValue(value)}
        onSlidingComplete={() => setDragStartValue(undefined)}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={BRAND.fill}
        maximumTrackTintColor={colors.track}
        thumbTintColor={BRAND.fill}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  label: { flex: 1 },
  value: { fontFamily: FONT_FAMILY.proseBold, fontVariant: ['tabular-nums'] },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -SPACE.xs },
});
