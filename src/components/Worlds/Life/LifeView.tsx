import { clampValue } from '@tawny/domain/expressions';
import type { Point } from '@tawny/domain/figures';
import { createLifeGrid, setCells, stepLifeGrid } from '@tawny/domain/patterns';
import type { LifePattern } from '@tawny/domain/patterns';
import { createSeed } from '@tawny/domain/random';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { LifeReadOuts } from './LifeReadOuts';
import { useServices } from '../../../context/ServicesContext';
import { useFrameLoop } from '../../../hooks/useFrameLoop';
import { TEXT_VARIANTS } from '../../../theme';
import { createLifeRenderer } from '../../../utils/life/createLifeRenderer';
import { listRandomCells, listStrokeCells } from '../../../utils/life/lifeState';
import type { LifeState } from '../../../utils/life/lifeState';
import type { Stage, StagePoint } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { Illustration } from '../../Illustration';
import { LabelledSlider } from '../../LabelledSlider';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';
import { PlayButton } from '../PlayButton';
import { SceneLayout } from '../SceneLayout';
import { ZoomButtons } from '../ZoomButtons';

const TOOLS = ['Draw', 'Erase'];
const INITIAL_ZOOM = 1.5;
const MAX_ZOOM = 8;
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
    })),
  );
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [tool, setTool] = useState('Draw');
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
    store.setState({ grid: createLifeGrid(cells), generation: 0 });
  }

  function zoomGrid(factor: number): void {
    store.setState(({ zoom }) => ({ zoom: clampValue(zoom * factor, 1, MAX_ZOOM) }));
  }

  useFrameLoop((elapsedSeconds) => {
    pendingGenerations.current += elapsedSeconds * speed;
    if (pendingGenerations.current >= 1) {
      pendingGenerations.current %= 1;
      stepGeneration();
    }
  }, isPlaying);

  function renderStage(stage: Stage): ReactNode {
    function paintStroke(change: StagePoint, end: StagePoint): void {
      store.setState(({ grid, zoom }) => ({
        grid: setCells(grid, listStrokeCells(stage, zoom, change, end), tool === 'Draw'),
      }));
    }
    return (
      <>
        <GlCanvas stage={stage} store={store} createRenderer={createLifeRenderer} />
        <GestureArea
          label="The grid of cells. Tap or drag to draw."
          onDrag={paintStroke}
          onTap={(position) => paintStroke({ x: 0, y: 0 }, position)}
        />
      </>
    );
  }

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
        <LifeReadOuts store={store} />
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
            <ZoomButtons factor={1.5} onZoom={zoomGrid} />
          </>
        }
      >
        <ChoiceChips label="Tool" options={TOOLS} selectedOption={tool} onSelect={setTool} />
      </ControlRow>
      <LabelledSlider
        label="Speed"
        min={1}
        max={30}
        step={1}
        value={speed}
        valueText={`${speed} a second`}
        onChange={setSpeed}
      />
    </>
  );

  return <SceneLayout renderStage={renderStage} hasAboutCard controls={controls} />;
}

const styles = StyleSheet.create({ note: { minHeight: 2 * TEXT_VARIANTS.caption.lineHeight } });
