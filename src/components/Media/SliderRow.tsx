import Slider from '@react-native-community/slider';
import { formatSliderValue } from '@tawny/domain/figures';
import type { FigureSlider } from '@tawny/domain/figures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { BRAND, FONT_FAMILY, MIN_TOUCH_SIZE, SPACE } from '../../theme';
import { AppText } from '../AppText';

interface SliderRowProps {
  slider: FigureSlider;
  value: number;
  onChange: (value: number) => void;
}

/** Native accessibility ranges accept only integers. */
function getStepIndex({ min, step }: FigureSlider, value: number): number {
  return Math.round((value - min) / step);
}

export function SliderRow({ slider, value, onChange }: SliderRowProps): ReactNode {
  const { colors } = useTheme();
  const valueText = formatSliderValue(slider, value);
  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {slider.label}
        </AppText>
        <AppText variant="smallProse" tone="brand" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Slider
        aria-label={slider.label}
        aria-valuemin={0}
        aria-valuemax={getStepIndex(slider, slider.max)}
        aria-valuenow={getStepIndex(slider, value)}
        aria-valuetext={valueText}
        minimumValue={slider.min}
        maximumValue={slider.max}
        step={slider.step}
        // The native slider is uncontrolled: passing each value back would make its thumb jump.
        value={slider.initialValue}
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
