import { RADIANS_PER_DEGREE } from '@tawny/domain/math';
import { EARTH_PACK, findCellIndex, getCellCenter } from '@tawny/domain/weather';
import type { EarthPack } from '@tawny/domain/weather';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { useLiveWeather } from './useLiveWeather';
import { WeatherLegend } from './WeatherLegend';
import { WeatherStatus } from './WeatherStatus';
import { useServices } from '../../../context/ServicesContext';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useFrameLoop } from '../../../hooks/worlds/useFrameLoop';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { createGlobeRenderer } from '../../../utils/weather/createGlobeRenderer';
import type { GlobeState } from '../../../utils/weather/createGlobeRenderer';
import {
  calculateSunVector,
  findCoordinatesAt,
  getGlobeRadius,
} from '../../../utils/weather/globeGeometry';
import {
  describeWeatherAt,
  formatCoordinates,
  WEATHER_LAYERS,
} from '../../../utils/weather/weatherLayers';
import { describeReadouts } from '../../../utils/worlds/describeReadouts';
import { dragOrbit, zoomOrbit } from '../../../utils/worlds/orbitCamera';
import type { Stage, StagePoint } from '../../../utils/worlds/stage';
import { GlyphButton } from '../../GlyphButton';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { DetailCard } from '../DetailCard';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';
import { Readouts } from '../Readouts';
import { SceneBoundary } from '../SceneBoundary';
import { SceneLayout } from '../SceneLayout';
import { ZoomButtons } from '../ZoomButtons';

/** The globe opens on mid-afternoon, so that both day and dusk are in view. */
const INITIAL_DEGREES_EAST_OF_SUN = 50;
const SPIN_STEP_DEGREES = 45;

function createInitialState(now: Date): GlobeState {
  const sun = calculateSunVector(now);
  const longitude = Math.atan2(sun[0], sun[2]) / RADIANS_PER_DEGREE + INITIAL_DEGREES_EAST_OF_SUN;
  return { latitude: 15, longitude, zoom: 1, layer: 'Cloud', sun, seconds: 0 };
}

export function WeatherScene(): ReactNode {
  const { clock, loadTextureSource } = useServices();
  const result = useLiveWeather();
  const { weather } = result;
  const [store] = useState(() => createStore(() => createInitialState(clock.getNow())));
  const layer = useStore(store, (state) => state.layer);
  const marker = useStore(store, (state) => state.marker);
  const [isDetailAtTop, setIsDetailAtTop] = useState(false);
  const minute = useSampledValue(() => Math.floor(clock.getNow().getTime() / millisecondsInMinute));
  const zoomGlobe = (factor: number): void => store.setState((state) => zoomOrbit(state, factor));
  const spinGlobe = (): void =>
    store.setState(({ longitude }) => ({ longitude: longitude + SPIN_STEP_DEGREES }));
  const reading = weather &&
    marker && { title: formatCoordinates(marker), values: describeWeatherAt(weather, marker) };
  useChangeAnnouncement(reading && `${reading.title}. ${describeReadouts(reading.values)}`);

  useEffect(() => {
    store.setState({ weather, sun: calculateSunVector(new Date(minute * millisecondsInMinute)) });
  }, [store, weather, minute]);
  useFrameLoop(
    (elapsedSeconds) => store.setState(({ seconds }) => ({ seconds: seconds + elapsedSeconds })),
    !useReducedMotion() && layer === 'Wind',
  );

  function selectCellAt(stage: Stage, point: StagePoint): void {
    const position = findCoordinatesAt(store.getState(), stage, point);
    store.setState({ marker: position && getCellCenter(findCellIndex(position)) });
    setIsDetailAtTop(point.y > (stage.topInset + stage.height) / 2);
  }

  function renderStage(stage: Stage, earth: EarthPack): ReactNode {
    return (
      <>
        <GlCanvas
          stage={stage}
          store={store}
          createRenderer={(gl) => createGlobeRenderer(gl, stage, earth, loadTextureSource)}
        />
        <GestureArea
          label="Earth. Drag to spin it, and tap to read the weather."
          onDrag={(change) =>
            store.setState((state) =>
              dragOrbit(state, change, 1 / getGlobeRadius(state, stage) / RADIANS_PER_DEGREE),
            )
          }
          onPinch={zoomGlobe}
          onTap={(point) => selectCellAt(stage, point)}
        />
      </>
    );
  }

  return (
    <SceneBoundary descriptor={EARTH_PACK}>
      {(earth) => (
        <SceneLayout
          hasAboutCard
          isDetailAtTop={isDetailAtTop}
          renderStage={(stage) => renderStage(stage, earth)}
          controls={
            <>
              <ChoiceChips
                label="Layer"
                options={WEATHER_LAYERS}
                selectedOption={layer}
                onSelect={(option) => store.setState({ layer: option })}
              />
              <ControlRow
                buttons={
                  <GlyphButton glyph="globe-outline" label="Spin the globe" onPress={spinGlobe} />
                }
              >
                <WeatherLegend layer={layer} />
              </ControlRow>
              <WeatherStatus
                result={result}
                buttons={<ZoomButtons factor={1.4} onZoom={zoomGlobe} />}
              />
            </>
          }
          detail={
            reading && (
              <DetailCard
                title={reading.title}
                onClose={() => store.setState({ marker: undefined })}
              >
                <Readouts values={reading.values} />
              </DetailCard>
            )
          }
        />
      )}
    </SceneBoundary>
  );
}
