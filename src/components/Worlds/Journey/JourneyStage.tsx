import type { JourneyPack } from '@tawny/domain/space';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { JourneyObjectView } from './JourneyObjectView';
import { useSampledValue } from '../../../hooks/useSampledValue';
import { listNearbyObjects } from '../../../utils/journey/journeyScale';
import type { Stage } from '../../../utils/worlds/stage';

interface JourneyStageProps {
  pack: JourneyPack;
  exponent: SharedValue<number>;
  stage: Stage;
}

/** Renders once per power of ten, to mount the objects of that size. */
export function JourneyStage({ pack, exponent, stage }: JourneyStageProps): ReactNode {
  const roundedExponent = useSampledValue(() => Math.round(exponent.get()));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={{ uri: pack.backdropUri }} style={StyleSheet.absoluteFill} />
      <View style={styles.origin}>
        {listNearbyObjects(pack.objects, roundedExponent)
          .reverse()
          .map((object) => (
            <JourneyObjectView
              key={object.name}
              object={object}
              exponent={exponent}
              stageSize={Math.min(stage.width, stage.height)}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%' },
});
