import type { Point } from '@tawny/domain/figures';
import { createLifeGrid, stepLifeGrid } from '@tawny/domain/patterns';
import type { LifePattern } from '@tawny/domain/patterns';
import { createSeed } from '@tawny/domain/random';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { LifeReadouts } from './LifeReadouts';
import { LIFE_TOOLS, LifeStage } from './LifeStage';
import type { LifeTool } from './LifeStage';
import { useServices } from '../../../context/ServicesContext';
import { useFrameLoop } from '../../../hooks/worlds/useFrameLoop';
import { TEXT_VARIANTS } from '../../../theme';
import { listRandomCells, zoomCamera } from '../../../utils/life/lifeState';
import type { LifeState } from '../../../utils/life/lifeState';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { Illustration } from '../../Illustration';
import { LabeledSlider } from '../../LabeledSlider';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { PlayButton } from '../PlayButton';
import { SceneLayout } from '../SceneLayout';
import { ZoomButtons } from '../ZoomButtons';

const GRID_CENTER = { x: 0, y: 0 };
const INITIAL_ZOOM = 1.5;
const INITIAL_GENERATIONS_PER_SECOND = 12;

interface LifeViewProps {
  patterns: LifePattern[];
}

export function LifeView({ patterns }: LifeViewProps): ReactNode {
  const { clock } = useServices();
  const [pattern, setPattern] = useState(patterns[0]);
  const [store] = useState(() =>
    createStore<LifeState>(() => ({
      grid: createLifeGrid(pattern?.cells ?? []),
      generation: 0,
      zoom: INITIAL_ZOOM,
      center: GRID_CENTER,
    })),
  );
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [tool, setTool] = useState<LifeTool>('Draw');
  const [speed, setSpeed] = useState(INITIAL_GENERATIONS_PER_SECOND);
  const pendingGenerations = useRef(0);
  const findPattern = (name: string): LifePattern | undefined =>
    patterns.find((candidate) => candidate.name === name);

  function stepGeneration(): void {
    store.setState(({ grid, generation }) => ({
      grid: stepLifeGrid(grid),
      generation: generation + 1,
    }));
  }

  function resetGrid(
    nextPattern: LifePattern | undefined,
    cells: Point[] = nextPattern?.cells ?? [],
  ): void {
    setPattern(nextPattern);
    setIsPlaying(cells.length > 0);
    store.setState({ grid: createLifeGrid(cells), generation: 0, center: GRID_CENTER });
  }

  function zoomGrid(factor: number): void {
    store.setState((camera) => zoomCamera(camera, factor));
  }

  useFrameLoop((elapsedSeconds) => {
    pendingGenerations.current += elapsedSeconds * speed;
    if (pendingGenerations.current >= 1) {
      pendingGenerations.current %= 1;
      stepGeneration();
    }
  }, isPlaying);

  const controls = (
    <>
      <ControlRow
        buttons={
          <>
            <PlayButton isPlaying={isPlaying} onChange={setIsPlaying} />
            <GlyphButton
              glyph="play-skip-forward"
              label="Step"
              isDisabled={isPlaying}
              onPress={stepGeneration}
            />
          </>
        }
      >
        <LifeReadouts store={store} isPlaying={isPlaying} />
      </ControlRow>
      <ChoiceChips
        label="Pattern library"
        options={patterns.map(({ name }) => name)}
        selectedOption={pattern?.name}
        renderIcon={(name) => <Illustration icon={findPattern(name)?.icon} size={20} />}
        onSelect={(name) => resetGrid(findPattern(name))}
      />
      <AppText variant="caption" tone="textSecondary" style={styles.note}>
        {pattern?.note ??
          'Draw anything and press play. A cell is born with three neighbours and survives with two or three.'}
      </AppText>
      <ControlRow
        buttons={
          <>
            <GlyphButton
              glyph="dice-outline"
              label="Fill at random"
              onPress={() => resetGrid(undefined, listRandomCells(createSeed(clock.getNow())))}
            />
            <GlyphButton glyph="trash-outline" label="Clear" onPress={() => resetGrid(undefined)} />
          </>
        }
      >
        <ChoiceChips label="Tool" options={LIFE_TOOLS} selectedOption={tool} onSelect={setTool} />
      </ControlRow>
      <ControlRow buttons={<ZoomButtons factor={1.5} onZoom={zoomGrid} />}>
        <LabeledSlider
          label="Speed"
          min={1}
          max={30}
          step={1}
          value={speed}
          valueText={`${speed} a second`}
          onChange={setSpeed}
        />
      </ControlRow>
    </>
  );

  return (
    <SceneLayout
      renderStage={(stage) => <LifeStage stage={stage} store={store} tool={tool} />}
      hasAboutCard
      controls={controls}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: 2 * TEXT_VARIANTS.caption.lineHeight } });
