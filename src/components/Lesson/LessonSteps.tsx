import type { CoursePack, LessonSummary, TaskInput } from '@tawny/domain/content';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { HintButton } from './HintButton';
import { PreviewNotice } from './PreviewNotice';
import { ReadingStep } from './ReadingStep';
import { StepHeader } from './StepHeader';
import { TaskStep } from './TaskStep';
import type { LessonController } from '../../hooks/lesson/useLessonSession';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { findAnswer } from '../../utils/lesson/lessonSession';

interface LessonStepsProps {
  controller: LessonController;
  summary: LessonSummary;
  pack: CoursePack;
  onClose: () => void;
}

export function LessonSteps({ controller, summary, pack, onClose }: LessonStepsProps): ReactNode {
  const { session, step, stepIndex, isPreview, saveAnswer, showNextStep, showPreviousStep } =
    controller;
  // Keeps unchecked input while the learner looks back at earlier steps.
  const [draft, setDraft] = useState<{ stepId: string; input: TaskInput }>();
  const answer = findAnswer(session, step.id);
  const progressLabel = `Step ${stepIndex + 1} of ${session.stepCount}`;
  const owlTarget = {
    reference: { lessonId: summary.id, stepId: step.id },
    body: step.body,
    task: step.task,
    isChecked: answer !== undefined,
  };

  useAnnouncement(progressLabel);

  return (
    <>
      <StepHeader
        closeLabel="Close lesson"
        onClose={onClose}
        fraction={(stepIndex + (answer ? 1 : 0)) / session.stepCount}
        progressLabel={progressLabel}
        action={<HintButton target={owlTarget} />}
      />
      {isPreview && <PreviewNotice />}
      {step.task ? (
        <TaskStep
          key={step.id}
          task={step.task}
          body={step.body}
          pack={pack}
          mediaRef={step.mediaRef}
          seed={session.seed + stepIndex}
          initialAnswer={answer}
          initialInput={draft?.stepId === step.id ? draft.input : undefined}
          onInputChange={(input) => setDraft({ stepId: step.id, input })}
          onCheck={saveAnswer}
          onContinue={showNextStep}
          onBack={showPreviousStep}
        />
      ) : (
        <ReadingStep
          key={step.id}
          step={step}
          pack={pack}
          tint={summary.subject.tint}
          lessonTitle={summary.title}
          isFirst={stepIndex === 0}
          isCompleted={session.completedStepIds.includes(step.id)}
          onContinue={showNextStep}
          onBack={showPreviousStep}
        />
      )}
    </>
  );
}
