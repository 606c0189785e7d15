import type { Puzzle, PuzzlePack, PuzzleSet } from '@tawny/domain/puzzles';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Image, StyleSheet, View } from 'react-native';

import { LightsBoard } from './LightsBoard';
import { NonogramBoard } from './NonogramBoard';
import { PuzzlePicker } from './PuzzlePicker';
import { QueensBoard } from './QueensBoard';
import { usePuzzleMarks } from './usePuzzleMarks';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { SPACE } from '../../../theme';
import { getBoardMargin, getMinBoardWidth } from '../../../utils/puzzles/boardLayout';
import {
  applyHint,
  cycleMark,
  describeCellPosition,
  setMarks,
} from '../../../utils/puzzles/cellMarks';
import type { CellMark } from '../../../utils/puzzles/cellMarks';
import { fitSquare } from '../../../utils/worlds/fitSquare';
import type { Stage } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { PrimaryButton } from '../../PrimaryButton';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { SceneLayout } from '../SceneLayout';
import { useSolvedIds } from '../useSolvedIds';

const BOARDS = { queens: QueensBoard, nonogram: NonogramBoard, lights: LightsBoard };

export function PuzzleView({ sets }: PuzzlePack): ReactNode {
  const [solvedIds, markSolved] = useSolvedIds('solvedPuzzle');
  const findUnsolved = ({ puzzles }: PuzzleSet): Puzzle | undefined =>
    puzzles.find(({ id }) => !solvedIds.includes(id));
  const [puzzle, setPuzzle] = useState(
    () => sets.map(findUnsolved).find(Boolean) ?? sets[0].puzzles[0],
  );
  const { marks, isSolved, updateMarks, resetMarks } = usePuzzleMarks(puzzle, markSolved);
  const puzzleSet = sets.find(({ puzzles }) => puzzles[0].kind === puzzle.kind) ?? sets[0];
  const nextPuzzle = [puzzleSet, ...sets].map(findUnsolved).find(Boolean);
  const Board = BOARDS[puzzle.kind];
  const minBoardWidth = getMinBoardWidth(puzzle, useLabelScale());
  const heading = isSolved ? `Solved: ${puzzle.title}` : puzzle.title;
  useChangeAnnouncement(heading);

  function selectSet(title: string): void {
    const selectedSet = sets.find((candidate) => candidate.title === title) ?? puzzleSet;
    setPuzzle(findUnsolved(selectedSet) ?? selectedSet.puzzles[0]);
  }

  function paintCells(indices: number[], mark: CellMark): void {
    updateMarks((currentMarks) => {
      const emptyIndices = indices.filter((index) => currentMarks[index] === 'empty');
      return setMarks(currentMarks, emptyIndices, mark);
    });
  }

  function showHint(): void {
    const nextMarks = applyHint(puzzle, marks);
    const changedIndex = nextMarks.findIndex((mark, index) => mark !== marks[index]);
    updateMarks(() => nextMarks);
    AccessibilityInfo.announceForAccessibility(
      `${describeCellPosition(changedIndex, puzzle.size)} changed`,
    );
  }

  function renderStage(stage: Stage): ReactNode {
    const frame = fitSquare(stage, getBoardMargin(minBoardWidth, fitSquare(stage).width));
    return (
      <>
        <Image
          aria-hidden
          source={{ uri: puzzleSet.backgroundUri }}
          style={StyleSheet.absoluteFill}
        />
        <View key={puzzle.id} style={[frame, styles.board]}>
          <Board
            puzzle={puzzle}
            marks={marks}
            spriteUri={puzzleSet.spriteUri}
            width={frame.width}
            isSolved={isSolved}
            onPressCell={(index) => updateMarks((current) => cycleMark(puzzle, current, index))}
            onPaintCells={paintCells}
          />
        </View>
      </>
    );
  }

  const controls = (
    <>
      <ControlRow
        buttons={
          <>
            <GlyphButton
              glyph="bulb-outline"
              label="Give me a hint"
              isDisabled={isSolved}
              onPress={showHint}
            />
            <GlyphButton glyph="refresh" label="Start again" onPress={resetMarks} />
          </>
        }
      >
        <AppText role="heading" variant="heading" tone={isSolved ? 'correct' : 'text'}>
          {heading}
        </AppText>
      </ControlRow>
      <View style={styles.rules}>
        {isSolved && nextPuzzle ? (
          <PrimaryButton label="Next puzzle" onPress={() => setPuzzle(nextPuzzle)} />
        ) : (
          <AppText variant="caption">{puzzleSet.rules}</AppText>
        )}
      </View>
      <ChoiceChips
        label="Kind of puzzle"
        options={sets.map(({ title }) => title)}
        selectedOption={puzzleSet.title}
        onSelect={selectSet}
      />
      <PuzzlePicker
        puzzles={puzzleSet.puzzles}
        selectedId={puzzle.id}
        solvedIds={solvedIds}
        onSelect={setPuzzle}
      />
    </>
  );

  return (
    <SceneLayout
      renderStage={renderStage}
      minStageHeight={minBoardWidth + SPACE.sm}
      hasAboutCard
      controls={controls}
    />
  );
}

const styles = StyleSheet.create({
  // Large clues make a nonogram taller than its square frame.
  board: { justifyContent: 'center' },
  rules: { minHeight: 60 },
});
