import type { JourneyPack } from '@tawny/domain/space';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { JourneyObjectView } from './JourneyObjectView';
import { ScaleBar } from './ScaleBar';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import {
  createCameraPath,
  findFramedIndex,
  getCameraPosition,
  listMountedObjects,
} from '../../../utils/journey/journeyScale';
import type { Stage } from '../../../utils/worlds/stage';

interface JourneyStageProps {
  pack: JourneyPack;
  exponent: SharedValue<number>;
  stage: Stage;
}

/** Renders once per framed object and power of ten, to mount the objects that can be seen. */
export function JourneyStage({ pack, exponent, stage }: JourneyStageProps): ReactNode {
  const roundedExponent = useSampledValue(() => Math.round(exponent.get()));
  const framedIndex = useSampledValue(() => findFramedIndex(pack.objects, exponent.get()));
  const objects = listMountedObjects(pack.objects, { framedIndex, exponent: roundedExponent });
  const cameraPath = useMemo(() => createCameraPath(pack.objects), [pack]);
  const cameraPosition = useDerivedValue(() => getCameraPosition(cameraPath, exponent.get()));
  const stageSize = Math.min(stage.width, stage.height);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={{ uri: pack.backdropUri }} style={StyleSheet.absoluteFill} />
      <View style={styles.origin}>
        {objects.map((object) => (
          <JourneyObjectView
            key={object.name}
            object={object}
            exponent={exponent}
            cameraPosition={cameraPosition}
            stageSize={stageSize}
          />
        ))}
      </View>
      <ScaleBar exponent={exponent} stageSize={stageSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%' },
});
