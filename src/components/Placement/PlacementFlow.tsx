import { describeCoursePack } from '@tawny/domain/content';
import type { Course } from '@tawny/domain/content';
import { applyPlacement } from '@tawny/domain/placement';
import type { PlacementResult, PlacementTest } from '@tawny/domain/placement';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { PlacementIntroduction } from './PlacementIntroduction';
import { PlacementQuestions } from './PlacementQuestions';
import { PlacementResultView } from './PlacementResultView';
import type { PlacementExits } from './PlacementResultView';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { usePack } from '../../hooks/content/usePack';
import { QueryBoundary } from '../QueryBoundary';
import { ScreenHeader } from '../ScreenHeader';

interface PlacementFlowProps {
  course: Course;
  exits: PlacementExits;
}

/** Progress is written once, after the last answer, so leaving early changes nothing. */
export function PlacementFlow({ course, exits }: PlacementFlowProps): ReactNode {
  const { clock } = useServices();
  const { progress } = useStores();
  const query = usePack(describeCoursePack(course.id));
  const [isStarted, setIsStarted] = useState(false);
  const [result, setResult] = useState<PlacementResult>();

  function saveResult(test: PlacementTest): void {
    const nextResult = applyPlacement(progress.getState(), test, clock.getNow());
    progress.updateState(() => nextResult.progress);
    // A second tap finds nothing left to skip, and must not replace the first result.
    setResult((firstResult) => firstResult ?? nextResult);
  }

  if (result) {
    return <PlacementResultView course={course} result={result} exits={exits} />;
  }
  if (!isStarted) {
    return <PlacementIntroduction course={course} onStart={() => setIsStarted(true)} />;
  }
  return (
    <>
      {query.isError && <ScreenHeader title="Placement test" />}
      <QueryBoundary query={query}>
        {(pack) => <PlacementQuestions pack={pack} onFinish={saveResult} />}
      </QueryBoundary>
    </>
  );
}
