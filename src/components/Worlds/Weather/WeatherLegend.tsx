import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, WEATHER_RAMPS } from '../../../theme';
import { LAYER_SCALES } from '../../../utils/weather/weatherLayers';
import type { WeatherLayer } from '../../../utils/weather/weatherLayers';
import { AppText } from '../../AppText';
import { HorizontalGradient } from '../../HorizontalGradient';

const LABEL_ALIGNMENTS = ['left', 'center', 'right'] as const;

interface WeatherLegendProps {
  layer: WeatherLayer;
}

export function WeatherLegend({ layer }: WeatherLegendProps): ReactNode {
  return (
    <View>
      <HorizontalGradient colors={WEATHER_RAMPS[layer]} style={styles.ramp} />
      <View style={styles.labels}>
        {LAYER_SCALES[layer].legend.map((label, index) => (
          <AppText
            key={label}
            variant="smallLabel"
            style={{ flex: 1, textAlign: LABEL_ALIGNMENTS[index] }}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ramp: { height: SPACE.sm, marginVertical: SPACE.xs, borderRadius: RADIUS.pill },
  labels: { flexDirection: 'row' },
});
