import type { OrreryPack, Planet } from '@tawny/domain/space';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { estimateLabelSize, PlanetLabel } from './PlanetLabel';
import { PlanetMarker } from './PlanetMarker';
import { MIN_TOUCH_SIZE, WORLD_COLORS } from '../../../theme';
import { layOutLabels } from '../../../utils/orrery/layOutLabels';
import { createOrreryModel, MAX_ORRERY_ZOOM } from '../../../utils/orrery/orreryModel';
import type { OrreryState } from '../../../utils/orrery/orreryModel';
import { dragOrbit, zoomOrbit } from '../../../utils/worlds/orbitCamera';
import type { Stage, StagePoint } from '../../../utils/worlds/stage';
import { GestureArea } from '../GestureArea';

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** The model's radius on a phone, for which the picture sizes are given. */
const PHONE_RADIUS = 170;
const SUN_PICTURE_SIZE = { evenSpacing: 96, trueScale: 28 };
/** The rest of the Sun's picture is its glow, which a label may cover. */
const SUN_DISC_FRACTION = 0.35;
/** Saturn's picture is much higher than the planet in it. */
const MAX_PLANET_HEIGHT = 28;

interface OrreryStageProps {
  pack: OrreryPack;
  store: StoreApi<OrreryState>;
  stage: Stage;
  selection: Planet | undefined;
  onSelect: (planet: Planet | undefined) => void;
}

export function OrreryStage({
  pack,
  store,
  stage,
  selection,
  onSelect,
}: OrreryStageProps): ReactNode {
  const { width, height } = stage;
  const radius = 0.45 * Math.min(width, height - stage.topInset);
  const pictureScale = Math.sqrt(radius / PHONE_RADIUS);
  const model = useMemo(() => createOrreryModel(pack.planets, radius), [pack, radius]);
  const isTrueScale = useStore(store, ({ view }) => view.isTrueScale);
  const sunSize = pictureScale * SUN_PICTURE_SIZE[isTrueScale ? 'trueScale' : 'evenSpacing'];
  const planetScale = isTrueScale ? 0.6 * pictureScale : pictureScale;
  const { fontScale } = useWindowDimensions();
  const positions = useSharedValue<StagePoint[]>([]);
  const labelPositions = useSharedValue<(StagePoint | undefined)[]>([]);
  const orbitPath = useSharedValue('M0 0');
  const pathProps = useAnimatedProps(() => ({ d: orbitPath.get() }));

  useEffect(() => {
    const sunDiameter = SUN_DISC_FRACTION * sunSize;
    const sunBox = { x: 0, y: 0, width: sunDiameter, height: sunDiameter };
    function drawState(state: OrreryState, previousState?: OrreryState): void {
      const centers = model.locatePlanets(state);
      const markers = pack.planets.map((planet, index) => ({
        ...(centers[index] ?? sunBox),
        width: planetScale * planet.pictureSize,
        height: planetScale * Math.min(planet.pictureSize, MAX_PLANET_HEIGHT),
        labelSize: estimateLabelSize(planet.name, fontScale),
        isSelected: planet === selection,
      }));
      positions.set(centers);
      labelPositions.set(layOutLabels(markers, sunBox));
      if (state.view !== previousState?.view) {
        orbitPath.set(model.formatOrbits(state.view));
      }
    }
    drawState(store.getState());
    return store.subscribe(drawState);
  }, [
    pack,
    model,
    store,
    selection,
    sunSize,
    planetScale,
    fontScale,
    positions,
    labelPositions,
    orbitPath,
  ]);

  function selectPlanetAt(point: StagePoint): void {
    const distances = model
      .locatePlanets(store.getState())
      .map(({ x, y }) => Math.hypot(width / 2 + x - point.x, height / 2 + y - point.y));
    const minDistance = Math.min(...distances);
    const nearestPlanet = pack.planets[distances.indexOf(minDistance)];
    onSelect(minDistance <= MIN_TOUCH_SIZE ? nearestPlanet : undefined);
  }

  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={{ uri: pack.backdropUri }} style={StyleSheet.absoluteFill} />
        <Svg
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          style={StyleSheet.absoluteFill}
        >
          <AnimatedPath animatedProps={pathProps} fill="none" stroke={WORLD_COLORS.orbit} />
        </Svg>
        <View style={{ left: width / 2, top: height / 2 }}>
          <Image
            source={{ uri: pack.sunUri }}
            style={{ width: sunSize, height: sunSize, left: -sunSize / 2, top: -sunSize / 2 }}
          />
          {pack.planets.map((planet, index) => (
            <PlanetMarker
              key={planet.name}
              imageUri={planet.imageUri}
              size={planetScale * planet.pictureSize}
              index={index}
              positions={positions}
            />
          ))}
          {pack.planets.map((planet, index) => (
            <PlanetLabel
              key={planet.name}
              name={planet.name}
              index={index}
              positions={labelPositions}
              isSelected={planet === selection}
            />
          ))}
        </View>
      </View>
      <GestureArea
        label="The planets around the Sun. Drag to turn and tilt."
        onDrag={(change) => store.setState(({ view }) => ({ view: dragOrbit(view, change) }))}
        onPinch={(factor) =>
          store.setState(({ view }) => ({ view: zoomOrbit(view, factor, MAX_ORRERY_ZOOM) }))
        }
        onTap={selectPlanetAt}
      />
    </>
  );
}
