import { SET_SIZE } from '@tawny/domain/training';
import type { TrainingItem, TrainingSession } from '@tawny/domain/training';
import type { ReactNode } from 'react';

import { LessonLink } from './LessonLink';
import type { LoadedTask } from '../../hooks/training/useTrainingTaskLoader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { OwlTarget } from '../../utils/tutor/owlTarget';
import { HintButton } from '../Lesson/HintButton';
import { StepHeader } from '../Lesson/StepHeader';
import { TaskStep } from '../Lesson/TaskStep';

interface TrainingTaskProps extends LoadedTask {
  session: TrainingSession;
  onCheck: (item: TrainingItem, isCorrect: boolean) => void;
  onContinue: () => void;
  onClose: () => void;
}

function createOwlTarget(item: TrainingItem, isChecked: boolean): OwlTarget {
  const { lessonId, task } = item;
  return item.source === 'lesson'
    ? { reference: { lessonId, stepId: item.step.id }, body: item.step.body, task, isChecked }
    : { reference: { lessonId, templateId: item.templateId, seed: item.seed }, task, isChecked };
}

export function TrainingTask({
  item,
  taskIndex,
  pack,
  session,
  onCheck,
  onContinue,
  onClose,
}: TrainingTaskProps): ReactNode {
  const lessonItem = item.source === 'lesson' ? item : undefined;
  const isChecked = session.answerCount > taskIndex;
  const indexInSet = taskIndex % SET_SIZE;
  const progressLabel = `Task ${indexInSet + 1} of ${SET_SIZE}`;

  useAnnouncement(progressLabel);

  return (
    <>
      <StepHeader
        closeLabel="Stop training"
        onClose={onClose}
        fraction={(indexInSet + (isChecked ? 1 : 0)) / SET_SIZE}
        progressLabel={progressLabel}
        action={<HintButton target={createOwlTarget(item, isChecked)} />}
      />
      <LessonLink lessonId={item.lessonId} isReview={lessonItem?.isDue ?? false} />
      <TaskStep
        key={taskIndex}
        task={item.task}
        body={lessonItem?.step.body}
        pack={pack}
        mediaRef={lessonItem?.step.mediaRef}
        seed={session.seed + taskIndex}
        onCheck={({ status }) => onCheck(item, status === 'correct')}
        onContinue={onContinue}
      />
    </>
  );
}
