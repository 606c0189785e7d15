import type { Coordinates } from '@tawny/domain/sky';
import { magvar } from 'magvar';
import { useEffect, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';

import { useServices } from '../../../context/ServicesContext';
import { useStores } from '../../../context/StoresContext';
import { useIsActive } from '../../../hooks/useIsActive';
import { useFrameLoop } from '../../../hooks/worlds/useFrameLoop';
import { calculateDeviceRotation, smoothRotation } from '../../../utils/sky/deviceOrientation';
import { detachCamera } from '../../../utils/sky/skyCamera';
import type { SkyState } from '../../../utils/sky/skySnapshot';
import type { Rotation } from '../../../utils/worlds/rotation';

const SAMPLE_TIMEOUT_MS = 2000;

/** In every mode but "sensor" the learner drags to look around. */
export type PointingMode = 'consent' | 'sensor' | 'manual' | 'timeout';

export interface DevicePointing {
  mode: PointingMode;
  /** Records the learner's answer to the consent question. */
  setMotionAllowed: (allowsMotion: boolean) => void;
  setMode: (mode: PointingMode) => void;
  toggleSensor: () => void;
}

/** Orients the camera in `store` by the motion sensor, which runs only while the scene is active. */
export function useDevicePointing(
  store: StoreApi<SkyState>,
  { latitude, longitude }: Coordinates,
): DevicePointing {
  const { motionSensor } = useServices();
  const preferences = useStores().sky;
  const [mode, setMode] = useState<PointingMode>(() => {
    const { allowsMotion, city } = preferences.getState();
    if (allowsMotion === undefined && !city) {
      return 'consent';
    }
    return allowsMotion ? 'sensor' : 'manual';
  });
  const targetRef = useRef<Rotation>(undefined);
  const isListening = useIsActive() && mode === 'sensor';

  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    const declinationDegrees = magvar(latitude, longitude);
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => setMode('timeout'), SAMPLE_TIMEOUT_MS);
    let timer = startTimer();
    const removeListener = motionSensor.addListener((sample) => {
      const rotation = calculateDeviceRotation(sample, declinationDegrees);
      if (rotation) {
        targetRef.current = rotation;
        clearTimeout(timer);
        timer = startTimer();
      }
    });
    return () => {
      removeListener();
      clearTimeout(timer);
      targetRef.current = undefined;
      store.setState(({ camera }) => ({ camera: detachCamera(camera) }));
    };
  }, [isListening, motionSensor, store, latitude, longitude]);

  useFrameLoop((elapsedSeconds) => {
    const target = targetRef.current;
    const { camera } = store.getState();
    if (target) {
      const deviceRotation = smoothRotation(
        camera.deviceRotation ?? target,
        target,
        elapsedSeconds,
      );
      store.setState({ camera: { ...camera, deviceRotation } });
    }
  }, isListening);

  function setMotionAllowed(allowsMotion: boolean): void {
    preferences.updateState((state) => ({ ...state, allowsMotion }));
    setMode(allowsMotion ? 'sensor' : 'manual');
  }

  function toggleSensor(): void {
    const enabledMode = preferences.getState().allowsMotion ? 'sensor' : 'consent';
    setMode(mode === 'sensor' ? 'manual' : enabledMode);
  }

  return { mode, setMode, setMotionAllowed, toggleSensor };
}
