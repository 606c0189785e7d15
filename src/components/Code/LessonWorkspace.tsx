import {
  createLessonProgram,
  listMismatches,
  MAX_EXERCISE_SOURCE_LENGTH,
  meetsExpectation,
} from '@tawny/domain/studio';
import type { SampleDatabase, StudioLesson, Track } from '@tawny/domain/studio';
import { useMemo } from 'react';
import type { ReactNode } from 'react';

import { ExerciseBrief } from './ExerciseBrief';
import { MismatchView } from './MismatchView';
import { PassedVerdict } from './PassedVerdict';
import { ResultPane } from './ResultPane';
import { RunVerdict } from './RunVerdict';
import { SignInNotice } from './SignInNotice';
import { TablesButton } from './TablesButton';
import { Verdict } from './Verdict';
import type { VerdictAction } from './Verdict';
import { Workspace } from './Workspace';
import { useCodeRunner } from '../../hooks/studio/useCodeRunner';
import { useExercise } from '../../hooks/studio/useExercise';
import { useHasRoomForSidePane } from '../../hooks/studio/useHasRoomForSidePane';
import { useSuccessHaptics } from '../../hooks/useSuccessHaptics';
import { HintButton } from '../Lesson/HintButton';
import { ScreenHeader } from '../ScreenHeader';

interface LessonWorkspaceProps {
  track: Track;
  lesson: StudioLesson;
  database: SampleDatabase;
  nextAction: VerdictAction;
}

export function LessonWorkspace({
  track,
  lesson,
  database,
  nextAction,
}: LessonWorkspaceProps): ReactNode {
  const { language, name, lessons } = track;
  const { id, expectation } = lesson;
  const hasRoomForSidePane = useHasRoomForSidePane();
  const notifySuccess = useSuccessHaptics();
  const runner = useCodeRunner(id);
  const { run } = runner;
  const mismatches = useMemo(
    () => (run?.status === 'success' ? listMismatches(expectation, run) : []),
    [expectation, run],
  );
  const isPassed = run?.status === 'success' && mismatches.length === 0;
  const { source, saveSource, result, recordPass, owlTarget } = useExercise(lesson, isPassed);

  async function runLesson(): Promise<void> {
    const finishedRun = await runner.startRun(
      createLessonProgram({ language, source }, lesson, database),
    );
    if (finishedRun && meetsExpectation(expectation, finishedRun)) {
      recordPass();
      notifySuccess();
    }
  }

  return (
    <>
      <ScreenHeader
        title={lesson.title}
        subtitle={`${name} · ${lessons.indexOf(lesson) + 1} of ${lessons.length}`}
        owlTarget={owlTarget}
      />
      <Workspace
        codeDocument={{
          id,
          language,
          source,
          maxLength: MAX_EXERCISE_SOURCE_LENGTH,
          onSourceChange: saveSource,
        }}
        starter={lesson.starter}
        runner={runner}
        onRun={() => void runLesson()}
        renderBrief={(isEditing) => (
          <>
            {!isEditing && <SignInNotice language={language} />}
            <ExerciseBrief
              exercise={lesson}
              isCollapsed={isEditing || (run !== undefined && !hasRoomForSidePane)}
            />
          </>
        )}
        pane={
          <ResultPane
            language={language}
            runner={runner}
            isOutputHidden={mismatches.length > 0 && expectation.kind !== 'dom'}
          >
            <RunVerdict runner={runner} />
            {result && <PassedVerdict title="That’s it!" result={result} nextAction={nextAction} />}
            {mismatches.length > 0 && <Verdict tone="incorrect" title="Not quite yet" />}
            {mismatches.map((mismatch, index) => (
              <MismatchView key={index} mismatch={mismatch} />
            ))}
          </ResultPane>
        }
        actions={
          <>
            <HintButton target={owlTarget} />
            {language === 'sql' && <TablesButton database={database} />}
          </>
        }
      />
    </>
  );
}
