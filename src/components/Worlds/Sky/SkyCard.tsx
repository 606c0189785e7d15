import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DevicePointing, PointingMode } from './useDevicePointing';
import type { SkyView } from './useSkyView';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { dragCamera } from '../../../utils/sky/skyCamera';
import { describeObject, locateObject } from '../../../utils/sky/skySnapshot';
import { GlyphButton } from '../../GlyphButton';
import { PrimaryButton } from '../../PrimaryButton';
import { TextButton } from '../../TextButton';
import { DetailCard } from '../DetailCard';

/** The card can cover the map's centre, so a turn ends this fraction of the height above it. */
const SELECTION_OFFSET_FRACTION = 0.2;
const CONSENT_QUESTION = 'Point at the sky?';
const SENSOR_TIMEOUT_MESSAGE = 'The motion sensors aren’t responding, so drag to look around.';
const ANNOUNCEMENT_BY_MODE: Partial<Record<PointingMode, string>> = {
  consent: CONSENT_QUESTION,
  timeout: SENSOR_TIMEOUT_MESSAGE,
};

interface SkyCardProps {
  view: SkyView;
  pointing: DevicePointing;
}

/** The selected object's details, or the state of the motion sensor. */
export function SkyCard({ view, pointing }: SkyCardProps): ReactNode {
  const { selection, snapshot } = view;
  const selectionOffset = { x: 0, y: -SELECTION_OFFSET_FRACTION * useWindowDimensions().height };
  useChangeAnnouncement(ANNOUNCEMENT_BY_MODE[pointing.mode]);
  if (pointing.mode === 'consent') {
    return (
      <DetailCard
        title={CONSENT_QUESTION}
        body="The map can turn with you, using the motion sensors. Their readings never leave this device."
      >
        <PrimaryButton label="Allow motion" onPress={() => pointing.setMotionAllowed(true)} />
        <TextButton label="Drag instead" onPress={() => pointing.setMotionAllowed(false)} />
      </DetailCard>
    );
  }
  if (selection) {
    const turnToSelection = (): void =>
      view.updateCamera((camera) =>
        dragCamera({ ...camera, ...locateObject(selection, snapshot) }, selectionOffset),
      );
    return (
      <DetailCard
        title={selection.name}
        subtitle={describeObject(selection, snapshot)}
        body={selection.fact}
        lessonId={selection.lessonId}
        leading={
          pointing.mode !== 'sensor' && (
            <GlyphButton
              glyph="locate"
              label={`Turn to ${selection.name}`}
              onPress={turnToSelection}
            />
          )
        }
        onClose={() => view.updateSettings({ selection: undefined })}
      />
    );
  }
  return (
    pointing.mode === 'timeout' && (
      <DetailCard
        title="Manual mode"
        body={SENSOR_TIMEOUT_MESSAGE}
        onClose={() => pointing.setMode('manual')}
      />
    )
  );
}
