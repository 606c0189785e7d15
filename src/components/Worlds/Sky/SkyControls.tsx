import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyCard } from './SkyCard';
import { SkyTimeCard } from './SkyTimeCard';
import type { DevicePointing } from './useDevicePointing';
import type { SkyView } from './useSkyView';
import { BRAND, RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import { zoomCamera } from '../../../utils/sky/skyCamera';
import { AppText } from '../../AppText';
import { Glyph } from '../../Glyph';
import { GlyphButton } from '../../GlyphButton';
import { Touchable } from '../../Touchable';
import { ZoomButtons } from '../ZoomButtons';

interface SkyControlsProps {
  view: SkyView;
  pointing: DevicePointing;
  observerName: string;
  onChangeCity: () => void;
}

export function SkyControls({
  view,
  pointing,
  observerName,
  onChangeCity,
}: SkyControlsProps): ReactNode {
  const [isTimeOpen, setIsTimeOpen] = useState(false);
  const isTimeShifted = view.offsetHours !== 0 || view.offsetDays !== 0;
  return (
    <>
      {isTimeOpen && pointing.mode !== 'consent' ? (
        <SkyTimeCard view={view} onClose={() => setIsTimeOpen(false)} />
      ) : (
        <SkyCard view={view} pointing={pointing} />
      )}
      <View style={styles.toolbar}>
        <Touchable
          aria-label={`Change place: ${observerName}`}
          onPress={onChangeCity}
          style={styles.observer}
        >
          <Glyph name="location-outline" size={20} />
          <AppText variant="smallLabel" numberOfLines={1} style={styles.observerName}>
            {observerName}
          </AppText>
        </Touchable>
        <GlyphButton
          glyph={isTimeShifted ? 'time' : 'time-outline'}
          label="Change time"
          color={isTimeShifted ? BRAND.fill : undefined}
          onPress={() => setIsTimeOpen(!isTimeOpen)}
        />
        <GlyphButton
          glyph={view.isNightMode ? 'moon' : 'moon-outline'}
          label={view.isNightMode ? 'Turn red light off' : 'Turn red light on'}
          onPress={() => view.updateSettings({ isNightMode: !view.isNightMode })}
        />
        <ZoomButtons
          factor={1.4}
          onZoom={(factor) => view.updateCamera((camera) => zoomCamera(camera, factor))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    marginTop: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: WORLD_COLORS.detailCard,
  },
  observer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
  },
  observerName: { flexShrink: 1 },
});
