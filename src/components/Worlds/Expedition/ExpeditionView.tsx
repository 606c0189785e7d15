import type { Discovery, Expedition } from '@tawny/domain/expeditions';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { ExpeditionBackdrop } from './ExpeditionBackdrop';
import { ExpeditionControls } from './ExpeditionControls';
import { ExpeditionGauge } from './ExpeditionGauge';
import { ExpeditionProbe } from './ExpeditionProbe';
import { ExpeditionTrack } from './ExpeditionTrack';
import type { Stage } from '../../../utils/worlds/stage';
import { DetailCard } from '../DetailCard';
import { SceneLayout } from '../SceneLayout';

interface ExpeditionViewProps {
  expedition: Expedition;
}

export function ExpeditionView({ expedition }: ExpeditionViewProps): ReactNode {
  const { zones, discoveries } = expedition;
  const scrollRef = useRef<Animated.ScrollView>(null);
  const offset = useSharedValue(zones[0].offset);
  const isMotionReduced = useReducedMotion();
  const [selection, setSelection] = useState<Discovery>();
  const handleScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));

  function scrollToOffset(y: number, isAnimated: boolean): void {
    scrollRef.current?.scrollTo({ y, animated: isAnimated && !isMotionReduced });
  }

  function travelToOffset(target: number, isAnimated = true): void {
    setSelection(undefined);
    scrollToOffset(target, isAnimated);
  }

  function selectDiscovery(discovery: Discovery | undefined): void {
    if (discovery) {
      setSelection(discovery);
      scrollToOffset(discovery.offset, true);
    }
  }

  function renderStage(stage: Stage): ReactNode {
    return (
      <>
        <ExpeditionBackdrop expedition={expedition} offset={offset} stage={stage} />
        <Animated.ScrollView
          ref={scrollRef}
          // A viewport that grew before the track on rotation would clamp `offset`.
          style={{ maxHeight: stage.height }}
          bounces={false}
          overScrollMode="never"
          scrollsToTop={false}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onScrollBeginDrag={() => setSelection(undefined)}
          onContentSizeChange={() => scrollToOffset(offset.get(), false)}
        >
          <ExpeditionTrack
            expedition={expedition}
            offset={offset}
            stage={stage}
            selection={selection}
            onSelect={selectDiscovery}
          />
        </Animated.ScrollView>
        <ExpeditionProbe expedition={expedition} stage={stage} />
        <ExpeditionGauge
          expedition={expedition}
          offset={offset}
          stage={stage}
          onTravel={travelToOffset}
        />
      </>
    );
  }

  return (
    <SceneLayout
      hasAboutCard
      isDetailAtTop={expedition.direction === -1}
      renderStage={renderStage}
      controls={
        <ExpeditionControls
          expedition={expedition}
          offset={offset}
          selection={selection}
          onTravel={travelToOffset}
          onSelect={selectDiscovery}
        />
      }
      detail={
        selection && (
          <DetailCard
            title={selection.name}
            subtitle={`${selection.positionText} · ${discoveries.indexOf(selection) + 1} of ${discoveries.length}`}
            body={selection.fact}
            lessonId={selection.lessonId}
            onClose={() => setSelection(undefined)}
          />
        )
      }
    />
  );
}
