import type { RabbitHolePack } from '@tawny/domain/rabbitHole';
import { Fragment, useRef } from 'react';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { TopicChamber } from './TopicChamber';
import { TopicFork } from './TopicFork';
import { Tunnels } from './Tunnels';
import type { TopicTrailController } from './useTopicTrail';
import { MAX_READING_WIDTH, SPACE } from '../../../theme';
import { SCENERY_COLORS } from '../../../theme/sceneryColors';
import type { Stage } from '../../../utils/worlds/stage';
import { Panorama } from '../Scenery/Panorama';
import { ParallaxLayer } from '../Scenery/ParallaxLayer';

const MAX_GROUND_Y = 310;
const SOIL_SPEED = 0.7;
const RABBIT_SIZE = 96;

/** As a fraction of the burrow's width. Index -1 is the entrance. */
function getChamberCenter(stepIndex: number): number {
  if (stepIndex < 0) {
    return 0.5;
  }
  return stepIndex % 2 === 0 ? 0.36 : 0.64;
}

interface BurrowStageProps {
  pack: RabbitHolePack;
  controller: TopicTrailController;
  stage: Stage;
}

/** The trail as a cross-section: one chamber per step, then a tunnel for each next topic. */
export function BurrowStage({ pack, controller, stage }: BurrowStageProps): ReactNode {
  const { trail, stepIndex, request, isPending, requestTopic, openTrail } = controller;
  const scrollRef = useRef<Animated.ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));
  const groundY = Math.min(stage.topInset + stage.height * 0.35, MAX_GROUND_Y);
  const width = Math.min(stage.width, MAX_READING_WIDTH);
  return (
    <View style={styles.soil}>
      <ParallaxLayer
        imageUri={pack.backdropUri}
        tileWidth={Math.max(stage.width, MAX_READING_WIDTH)}
        tileHeight={Math.max(stage.width, MAX_READING_WIDTH)}
        viewportLength={stage.height}
        offset={offset}
        speed={SOIL_SPEED}
      />
      <Animated.ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}
      >
        <View style={[styles.content, { minHeight: stage.height, paddingTop: groundY }]}>
          <Panorama imageUri={pack.panoramaUri} centerY={groundY} stageWidth={stage.width} />
          <View style={{ width }}>
            {trail.length === 0 && (
              <Image aria-hidden source={{ uri: pack.rabbitUri }} style={styles.rabbit} />
            )}
            {trail.map(({ topic }, index) => (
              <Fragment key={index}>
                <Tunnels
                  width={width}
                  start={getChamberCenter(index - 1)}
                  ends={[getChamberCenter(index)]}
                />
                <TopicChamber
                  topic={topic}
                  depth={index + 1}
                  imageUri={
                    index === stepIndex
                      ? pack.rabbitUri
                      : pack.ornamentUris[index % pack.ornamentUris.length]
                  }
                  centerX={width * getChamberCenter(index)}
                  isSelected={index === stepIndex}
                  onPress={() => openTrail(trail, index)}
                />
              </Fragment>
            ))}
            <TopicFork
              topics={trail.at(-1)?.nextTopics ?? pack.starterQuestions}
              selectedTopic={request?.topic}
              width={width}
              start={getChamberCenter(trail.length - 1)}
              isDisabled={isPending}
              onSelect={(topic) => requestTopic({ parentTrail: trail, topic })}
            />
          </View>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  soil: { flex: 1, backgroundColor: SCENERY_COLORS.soil },
  content: { alignItems: 'center', overflow: 'hidden', paddingBottom: SPACE.lg },
  rabbit: {
    position: 'absolute',
    top: -RABBIT_SIZE,
    left: '57%',
    width: RABBIT_SIZE,
    height: RABBIT_SIZE,
  },
});
