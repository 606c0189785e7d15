import type { Coordinates, SkyPack } from '@tawny/domain/sky';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { useLayout } from '../../../context/LayoutContext';
import { useServices } from '../../../context/ServicesContext';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { createCamera } from '../../../utils/sky/skyCamera';
import type { SkyCamera } from '../../../utils/sky/skyCamera';
import { createSnapshot } from '../../../utils/sky/skySnapshot';
import type { SkyObject, SkyState } from '../../../utils/sky/skySnapshot';

/** The sky turns by 0.04° in this time. */
const CLOCK_STEP_MS = 10_000;
const INITIAL_FOCAL_LENGTH = { phone: 440, tablet: 620 };

export interface SkySettings {
  offsetHours: number;
  offsetDays: number;
  isNightMode: boolean;
  selection?: SkyObject;
}

export interface SkyView extends SkySettings, Omit<SkyState, 'camera' | 'labelScale'> {
  store: StoreApi<SkyState>;
  date: Date;
  /** Bodies, then constellations, then stars. */
  objects: SkyObject[];
  updateSettings: (changes: Partial<SkySettings>) => void;
  updateCamera: (update: (camera: SkyCamera) => SkyCamera) => void;
}

/** The camera is only in `store`, so that moving it causes no React render. */
export function useSkyView(sky: SkyPack, observer: Coordinates): SkyView {
  const { clock } = useServices();
  const labelScale = useLabelScale();
  // Larger labels need a higher initial zoom, or the constellations' names would be hidden.
  const focalLength =
    Math.sqrt(labelScale) * INITIAL_FOCAL_LENGTH[useLayout().isTablet ? 'tablet' : 'phone'];
  const [settings, setSettings] = useState<SkySettings>({
    offsetHours: 0,
    offsetDays: 0,
    isNightMode: false,
  });
  const { offsetHours, offsetDays, isNightMode } = settings;
  const nowMs = useSampledValue(
    () => Math.round(clock.getNow().getTime() / CLOCK_STEP_MS) * CLOCK_STEP_MS,
  );
  const date = useMemo(
    () => addHours(addDays(nowMs, offsetDays), offsetHours),
    [nowMs, offsetDays, offsetHours],
  );
  const snapshot = useMemo(() => createSnapshot(sky.bodies, observer, date), [sky, observer, date]);
  // A selected body has moved since it was selected.
  const selection =
    snapshot.bodies.find(({ name }) => name === settings.selection?.name) ?? settings.selection;
  const [store] = useState(() =>
    createStore<SkyState>(() => ({
      camera: createCamera(observer.latitude, focalLength),
      snapshot,
      isNightMode,
      labelScale,
    })),
  );
  useEffect(
    () => store.setState({ snapshot, selection, isNightMode, labelScale }),
    [store, snapshot, selection, isNightMode, labelScale],
  );

  return {
    ...settings,
    store,
    date,
    snapshot,
    selection,
    objects: [...snapshot.bodies, ...sky.constellations, ...sky.stars],
    updateSettings: (changes) => setSettings((current) => ({ ...current, ...changes })),
    updateCamera: (update) => store.setState(({ camera }) => ({ camera: update(camera) })),
  };
}
