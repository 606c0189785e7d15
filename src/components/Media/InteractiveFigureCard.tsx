import { createFigureRenderer } from '@tawny/domain/figures';
import type { InteractiveFigure, SliderValues } from '@tawny/domain/figures';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureCard } from './FigureCard';
import { SliderRow } from './SliderRow';
import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILY, MAX_CONTROL_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';

interface InteractiveFigureCardProps {
  figure: InteractiveFigure;
}

export function InteractiveFigureCard({ figure }: InteractiveFigureCardProps): ReactNode {
  const { colors } = useTheme();
  const [values, setValues] = useState<SliderValues>({});
  // A slow device skips intermediate frames instead of lagging behind the finger.
  const drawnValues = useDeferredValue(values);
  const renderFrame = useMemo(() => createFigureRenderer(figure), [figure]);
  const { overlaySvg, readouts } = useMemo(
    () => renderFrame(drawnValues),
    [renderFrame, drawnValues],
  );
  return (
    <FigureCard figure={figure} overlaySvg={overlaySvg}>
      {readouts.length > 0 && (
        <View style={styles.readouts}>
          {readouts.map(({ label, text }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${text}`}
              style={[styles.readout, { backgroundColor: colors.surface }]}
            >
              <AppText
                variant="caption"
                tone="textSecondary"
                isCentered
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </AppText>
              <AppText
                variant="smallProse"
                isCentered
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.readoutValue}
              >
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <View style={styles.sliders}>
        {figure.sliders.map((slider) => (
          <SliderRow
            key={slider.name}
            slider={slider}
            value={values[slider.name] ?? slider.initialValue}
            onChange={(value) => setValues((current) => ({ ...current, [slider.name]: value }))}
          />
        ))}
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  readout: {
    flexGrow: 1,
    flexBasis: 92,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  readoutValue: { fontFamily: FONT_FAMILY.proseBold, fontVariant: ['tabular-nums'] },
  sliders: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
});
