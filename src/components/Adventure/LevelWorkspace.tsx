import { isRunActive, MAX_EXERCISE_SOURCE_LENGTH } from '@tawny/domain/studio';
import type { AdventureLevel, AdventurePack } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { Board } from './Board';
import { CommandsButton } from './CommandsButton';
import { LevelOutcome } from './LevelOutcome';
import { StepCaption } from './StepCaption';
import { useCodeRunner } from '../../hooks/studio/useCodeRunner';
import { useExercise } from '../../hooks/studio/useExercise';
import { useTracePlayback } from '../../hooks/studio/useTracePlayback';
import { useSuccessHaptics } from '../../hooks/useSuccessHaptics';
import { ExerciseBrief } from '../Code/ExerciseBrief';
import { RunnerView } from '../Code/RunnerView';
import type { VerdictAction } from '../Code/Verdict';
import { Workspace } from '../Code/Workspace';
import { HintButton } from '../Lesson/HintButton';
import { ScreenHeader } from '../ScreenHeader';

interface LevelWorkspaceProps {
  pack: AdventurePack;
  level: AdventureLevel;
  subtitle: string;
  nextAction: VerdictAction;
}

export function LevelWorkspace({
  pack,
  level,
  subtitle,
  nextAction,
}: LevelWorkspaceProps): ReactNode {
  const { id, grid, start, goal, commandNames } = level;
  const notifySuccess = useSuccessHaptics();
  const runner = useCodeRunner(id);
  const { run } = runner;
  const isSolved = run?.trace?.ending === 'goal';
  const { source, saveSource, result, recordPass, owlTarget } = useExercise(level, isSolved);
  const { playedSteps, isPlaying, stepDurationMs, skipToEnd } = useTracePlayback(run?.trace, () => {
    if (isSolved) notifySuccess();
  });
  const currentStep = isPlaying ? playedSteps.at(-1) : undefined;

  /** The level is recorded before the animation, so leaving during it loses nothing. */
  async function runLevel(): Promise<void> {
    const levelMap = { grid, start, goal };
    const finishedRun = await runner.startRun({ language: 'python', source, levelMap });
    if (finishedRun?.trace?.ending === 'goal') recordPass();
  }

  function renderBrief(isEditing: boolean): ReactNode {
    if (!run || isEditing) return <ExerciseBrief exercise={level} isCollapsed={isEditing} />;
    if (isPlaying || isRunActive(run)) return <StepCaption step={currentStep} />;
    return (
      <LevelOutcome run={run} result={result} nextAction={nextAction} onRewind={runner.clearRun} />
    );
  }

  return (
    <>
      <ScreenHeader title={level.title} subtitle={subtitle} owlTarget={owlTarget} />
      <Workspace
        codeDocument={{
          id,
          language: 'python',
          source,
          maxLength: MAX_EXERCISE_SOURCE_LENGTH,
          onSourceChange: saveSource,
        }}
        starter={level.starter}
        extraKeys={commandNames.map((commandName) => `${commandName}()`)}
        runner={runner}
        onRun={() => void runLevel()}
        playback={
          currentStep && {
            highlight: { line: currentStep.line, kind: 'current' },
            onSkip: skipToEnd,
          }
        }
        renderBrief={renderBrief}
        isPanePinned
        pane={
          <>
            <Board
              level={level}
              icons={pack.icons}
              playedSteps={playedSteps}
              stepDurationMs={stepDurationMs}
            />
            <RunnerView language="python" onClientChange={runner.attachClient} />
          </>
        }
        actions={
          <>
            <HintButton target={owlTarget} />
            <CommandsButton commandNames={commandNames} descriptions={pack.commandDescriptions} />
          </>
        }
      />
    </>
  );
}
