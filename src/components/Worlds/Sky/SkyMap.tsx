import type { SkyImagesPack, SkyPack } from '@tawny/domain/sky';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CityPicker } from './CityPicker';
import { NamePicker } from './NamePicker';
import { SkyControls } from './SkyControls';
import { useDevicePointing } from './useDevicePointing';
import type { Observer } from './useObserver';
import { useSkyView } from './useSkyView';
import { useServices } from '../../../context/ServicesContext';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { BRAND, WORLD_COLORS } from '../../../theme';
import { createSkyRenderer } from '../../../utils/sky/createSkyRenderer';
import { dragCamera, unprojectPoint, zoomCamera } from '../../../utils/sky/skyCamera';
import { convertToEquatorial, findTappedObject } from '../../../utils/sky/skySnapshot';
import type { Stage, StagePoint } from '../../../utils/worlds/stage';
import { GlyphButton } from '../../GlyphButton';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';
import { SceneLayout } from '../SceneLayout';

/** Before Android 10 the night filter would be opaque, so there only the map turns red. */
const SUPPORTS_BLEND_MODES = Platform.OS !== 'android' || Platform.Version >= 29;

interface SkyMapProps {
  sky: SkyPack;
  images: SkyImagesPack;
  observer: Observer;
  onSelectCity: (city: Observer | undefined) => void;
}

export function SkyMap({ sky, images, observer, onSelectCity }: SkyMapProps): ReactNode {
  const { loadTextureSource } = useServices();
  const view = useSkyView(sky, observer);
  const pointing = useDevicePointing(view.store, observer);
  const [picker, setPicker] = useState<'city' | 'object'>();
  const isPointing = pointing.mode === 'sensor';
  const closePicker = (): void => setPicker(undefined);
  // The position is omitted: it changes with time, and each change would be announced.
  useChangeAnnouncement(view.selection && `${view.selection.name}. ${view.selection.summary}`);

  function selectObjectAt(stage: Stage, point: StagePoint): void {
    const { camera, snapshot } = view.store.getState();
    const direction = convertToEquatorial(
      unprojectPoint(camera, stage, point),
      snapshot.equatorialToLocal,
    );
    view.updateSettings({
      selection: findTappedObject(view.objects, direction, camera.focalLength),
    });
  }

  function renderStage(stage: Stage): ReactNode {
    return (
      <>
        <GlCanvas
          stage={stage}
          store={view.store}
          createRenderer={(gl) => createSkyRenderer(gl, stage, { sky, images, loadTextureSource })}
        />
        {!picker && (
          <GestureArea
            label="Star map. Drag to look around, or search to find an object."
            onDrag={(change) => view.updateCamera((camera) => dragCamera(camera, change))}
            onPinch={(factor) => view.updateCamera((camera) => zoomCamera(camera, factor))}
            onTap={(point) => selectObjectAt(stage, point)}
          />
        )}
        {picker === 'city' && (
          <CityPicker
            onSelect={(city) => {
              closePicker();
              onSelectCity(city);
            }}
            onClose={closePicker}
          />
        )}
        {picker === 'object' && (
          <NamePicker
            label="Star, planet or constellation"
            items={view.objects}
            emptyMessage="Nothing has that name. Try Orion, Mars or Sirius."
            onSelect={(selection) => {
              closePicker();
              view.updateSettings({ selection });
            }}
            onClose={closePicker}
          />
        )}
      </>
    );
  }

  return (
    <>
      <SceneLayout
        renderStage={renderStage}
        actions={
          <>
            <GlyphButton
              glyph="search-outline"
              label="Search the sky"
              onPress={() => setPicker('object')}
            />
            <GlyphButton
              glyph={isPointing ? 'compass' : 'compass-outline'}
              label={isPointing ? 'Drag to look' : 'Point to look'}
              color={isPointing ? BRAND.fill : undefined}
              onPress={pointing.toggleSensor}
            />
          </>
        }
        detail={
          !picker && (
            <SkyControls
              view={view}
              pointing={pointing}
              observerName={observer.name}
              onChangeCity={() => setPicker('city')}
            />
          )
        }
      />
      {view.isNightMode && SUPPORTS_BLEND_MODES && (
        <View style={[StyleSheet.absoluteFill, styles.nightFilter]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nightFilter: {
    backgroundColor: WORLD_COLORS.nightFilter,
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
});
