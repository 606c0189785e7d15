import type { Coordinates } from '@tawny/domain/sky';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../context/ServicesContext';
import { useStores } from '../../../context/StoresContext';
import type { LocationSensor } from '../../../services/Sensors';

const POSITION_TIMEOUT_MS = 10_000;

export type Observer = Coordinates & { name: string };
export type LocationFailure = 'denied' | 'unavailable';

/** Both fields are absent while the request is pending. */
interface LocationResult {
  observer?: Observer;
  failure?: LocationFailure;
}

interface ObserverControl extends LocationResult {
  /** Undefined selects the device's position. */
  selectCity: (city: Observer | undefined) => void;
}

async function locateDevice(sensor: LocationSensor): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await sensor.requestPermission())) {
      return { failure: 'denied' };
    }
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(reject, POSITION_TIMEOUT_MS);
    });
    const position = await Promise.race([sensor.getPosition(), timeout]);
    return { observer: { ...position, name: 'Your location' } };
  } catch {
    return { failure: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

/** The chosen city or, without one, the device's position, which is held in component state only. */
export function useObserver(): ObserverControl {
  const { locationSensor } = useServices();
  const store = useStores().sky;
  const preferences = useStore(store);
  const [result, setResult] = useState<LocationResult>();
  const needsPosition = !preferences.city && !result;

  useEffect(() => {
    if (needsPosition) {
      void locateDevice(locationSensor).then(setResult);
    }
  }, [needsPosition, locationSensor]);

  function selectCity(city: Observer | undefined): void {
    store.updateState((state) => ({ ...state, city }));
    setResult(undefined);
  }

  return { ...(preferences.city ? { observer: preferences.city } : result), selectCity };
}
