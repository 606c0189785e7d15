import type { ReactNode } from 'react';

import type { DevicePointing, PointingMode } from './useDevicePointing';
import type { SkyView } from './useSkyView';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { describeObject, locateObject } from '../../../utils/sky/skySnapshot';
import { GlyphButton } from '../../GlyphButton';
import { PrimaryButton } from '../../PrimaryButton';
import { TextButton } from '../../TextButton';
import { DetailCard } from '../DetailCard';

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
    const centerSelection = (): void =>
      view.updateCamera((camera) => ({ ...camera, ...locateObject(selection, snapshot) }));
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
              onPress={centerSelection}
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
