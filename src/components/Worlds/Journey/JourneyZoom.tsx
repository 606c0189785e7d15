import type { JourneyObject, JourneyPack } from '@tawny/domain/space';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Easing, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { JourneyStage } from './JourneyStage';
import { ScaleSlider } from './ScaleSlider';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import {
  findAdjacentObject,
  findObjectAt,
  getFramingExponent,
  MAX_EXPONENT,
} from '../../../utils/journey/journeyScale';
import { formatLength } from '../../../utils/worlds/formatLength';
import { shiftSharedValue } from '../../../utils/worlds/shiftSharedValue';
import type { Stage } from '../../../utils/worlds/stage';
import { GlyphButton } from '../../GlyphButton';
import { ControlRow } from '../ControlRow';
import { DetailCard } from '../DetailCard';
import { GestureArea } from '../GestureArea';
import { SceneLayout } from '../SceneLayout';

const DRAG_POINTS_PER_POWER = 420;
const ZOOM_TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

interface JourneyZoomProps {
  pack: JourneyPack;
  exponent: SharedValue<number>;
  viewChips: ReactNode;
}

export function JourneyZoom({ pack, exponent, viewChips }: JourneyZoomProps): ReactNode {
  const [selection, setSelection] = useState<JourneyObject>();
  const shiftExponent = (change: number): void => shiftSharedValue(exponent, change, MAX_EXPONENT);
  const animateExponent = (target: number): void => exponent.set(withTiming(target, ZOOM_TIMING));
  useChangeAnnouncement(selection && `${selection.name}. ${selection.fact}`);

  function selectAdjacentObject(step: 1 | -1): void {
    const object = findAdjacentObject(pack.objects, { selection, exponent: exponent.get() }, step);
    if (object) {
      setSelection(object);
      animateExponent(getFramingExponent(object));
    }
  }

  function renderStage(stage: Stage): ReactNode {
    return (
      <>
        <JourneyStage pack={pack} exponent={exponent} stage={stage} />
        <GestureArea
          label="Objects at their true relative sizes. Drag or pinch to zoom."
          onDrag={({ y }) => shiftExponent(y / DRAG_POINTS_PER_POWER)}
          onPinch={(factor) => shiftExponent(-Math.log10(factor))}
          onTap={(point) => setSelection(findObjectAt(pack.objects, exponent.get(), stage, point))}
        />
      </>
    );
  }

  return (
    <SceneLayout
      hasAboutCard
      renderStage={renderStage}
      controls={
        <>
          <ScaleSlider
            exponent={exponent}
            onChange={(target) => {
              setSelection(undefined);
              animateExponent(target);
            }}
          />
          <ControlRow
            buttons={
              <>
                <GlyphButton
                  glyph="arrow-back-circle-outline"
                  label="Smaller object"
                  onPress={() => selectAdjacentObject(-1)}
                />
                <GlyphButton
                  glyph="arrow-forward-circle-outline"
                  label="Larger object"
                  onPress={() => selectAdjacentObject(1)}
                />
              </>
            }
          >
            {viewChips}
          </ControlRow>
        </>
      }
      detail={
        selection && (
          <DetailCard
            title={selection.name}
            subtitle={`About ${formatLength(selection.size)} across`}
            body={selection.fact}
            lessonId={selection.lessonId}
            onClose={() => setSelection(undefined)}
          />
        )
      }
    />
  );
}
