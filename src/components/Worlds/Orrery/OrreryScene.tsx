import { ORRERY_PACK } from '@tawny/domain/space';
import type { OrreryPack, Planet } from '@tawny/domain/space';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { OrreryDateControls } from './OrreryDateControls';
import { OrreryStage } from './OrreryStage';
import { PlanetCard } from './PlanetCard';
import { useServices } from '../../../context/ServicesContext';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { isPlanetBelowSun, MAX_ORRERY_ZOOM } from '../../../utils/orrery/orreryModel';
import type { OrreryState, OrreryView } from '../../../utils/orrery/orreryModel';
import { zoomOrbit } from '../../../utils/worlds/orbitCamera';
import { GlyphButton } from '../../GlyphButton';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { SceneBoundary } from '../SceneBoundary';
import { SceneLayout } from '../SceneLayout';
import { ZoomButtons } from '../ZoomButtons';

const INITIAL_VIEW: OrreryView = { latitude: 75, longitude: 0, zoom: 1, isTrueScale: false };

export function OrreryScene(): ReactNode {
  const { clock } = useServices();
  const [store] = useState(() =>
    createStore<OrreryState>(() => ({ timeMs: clock.getNow().getTime(), view: INITIAL_VIEW })),
  );
  const isTrueScale = useStore(store, ({ view }) => view.isTrueScale);
  const [selection, setSelection] = useState<Planet>();
  // Set only on selection, so that the card stays still while the planet orbits.
  const [isDetailAtTop, setIsDetailAtTop] = useState(false);
  useChangeAnnouncement(selection && `${selection.name}. ${selection.fact}`);

  function selectSpacing(spacing: string): void {
    store.setState(({ view }) => ({
      view: { ...view, zoom: 1, isTrueScale: spacing === 'True scale' },
    }));
  }

  function zoomView(factor: number): void {
    store.setState(({ view }) => ({ view: zoomOrbit(view, factor, MAX_ORRERY_ZOOM) }));
  }

  function selectPlanet(planets: Planet[], planet: Planet | undefined): void {
    setSelection(planet);
    setIsDetailAtTop(planet !== undefined && isPlanetBelowSun(planets, planet, store.getState()));
  }

  function selectNextPlanet({ planets }: OrreryPack): void {
    selectPlanet(
      planets,
      planets[(planets.findIndex((planet) => planet === selection) + 1) % planets.length],
    );
  }

  return (
    <SceneBoundary descriptor={ORRERY_PACK}>
      {(pack) => (
        <SceneLayout
          hasAboutCard
          isDetailAtTop={isDetailAtTop}
          renderStage={(stage) => (
            <OrreryStage
              pack={pack}
              store={store}
              stage={stage}
              selection={selection}
              onSelect={(planet) => selectPlanet(pack.planets, planet)}
            />
          )}
          actions={
            <GlyphButton
              glyph="planet-outline"
              label="Next planet"
              onPress={() => selectNextPlanet(pack)}
            />
          }
          controls={
            <>
              <OrreryDateControls store={store} />
              <ControlRow buttons={<ZoomButtons factor={1.8} onZoom={zoomView} />}>
                <ChoiceChips
                  label="Orbit spacing"
                  options={['Even orbits', 'True scale']}
                  selectedOption={isTrueScale ? 'True scale' : 'Even orbits'}
                  onSelect={selectSpacing}
                />
              </ControlRow>
            </>
          }
          detail={
            selection && (
              <PlanetCard
                planet={selection}
                store={store}
                onClose={() => setSelection(undefined)}
              />
            )
          }
        />
      )}
    </SceneBoundary>
  );
}
