import type { Experiment } from '@tawny/domain/experiments';
import type { QuestionOption } from '@tawny/domain/puzzles';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExperimentOverlay } from './ExperimentOverlay';
import { ResultsTable } from './ResultsTable';
import { describeMeasurement, useTrials } from './useTrials';
import { useWorld } from '../../../context/WorldContext';
import { useIsLargeText } from '../../../hooks/layout/useIsLargeText';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { SPACE } from '../../../theme';
import { createExperimentRenderer } from '../../../utils/experiments/createExperimentRenderer';
import { SIMULATIONS } from '../../../utils/experiments/simulations';
import type { Stage } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { Chip } from '../../Chip';
import { LessonChips } from '../../LessonChips';
import { PrimaryButton } from '../../PrimaryButton';
import { TextButton } from '../../TextButton';
import { DetailCard } from '../DetailCard';
import { GestureArea } from '../GestureArea';
import { GlCanvas } from '../GlCanvas';
import { QuestionView } from '../QuestionView';
import { SceneLayout } from '../SceneLayout';
import { SliderList } from '../SliderList';
import { StepIndicator } from '../StepIndicator';
import { useSliderValues } from '../useSliderValues';

const STEPS = ['Predict', 'Run', 'Measure', 'Conclude'] as const;
/** A conclusion needs measurements at this many values of the first slider. */
const REQUIRED_VALUE_COUNT = 3;

type Page = 'prediction' | 'trials' | 'conclusion' | 'summary';

interface ExperimentViewProps {
  experiment: Experiment;
}

export function ExperimentView({ experiment }: ExperimentViewProps): ReactNode {
  const { lessonIds } = useWorld();
  const isLargeText = useIsLargeText();
  const sliderState = useSliderValues(experiment.sliders);
  const { store, measurements, isRunning, startTrial } = useTrials(experiment, sliderState.values);
  const [page, setPage] = useState<Page>('prediction');
  const [prediction, setPrediction] = useState<QuestionOption>();
  const triedValues = measurements.map(({ settings }) => Object.values(settings)[0]);
  const valueCount = new Set(triedValues).size;
  // Scrolling to the end of a longer table would hide the sliders.
  const maxAnchoredRowCount = isLargeText ? 1 : REQUIRED_VALUE_COUNT;
  const hasShortTable = measurements.length > 0 && measurements.length <= maxAnchoredRowCount;
  const canConclude = valueCount >= REQUIRED_VALUE_COUNT;
  const [latestValue, ...earlierValues] = triedValues;
  const hint =
    !canConclude && earlierValues.includes(latestValue)
      ? `Change “${experiment.sliders[0]?.label}” to try a new setting.`
      : undefined;
  const announcementByPage = {
    prediction: experiment.prediction.prompt,
    trials: measurements[0]
      ? [describeMeasurement(measurements[0]), hint].filter(Boolean).join('. ')
      : experiment.method,
    conclusion: experiment.conclusion.prompt,
    summary: `Correct. ${experiment.explanation}`,
  };
  useChangeAnnouncement(announcementByPage[page]);

  function submitPrediction(option: QuestionOption): void {
    setPrediction(option);
    setPage('trials');
  }

  function renderStage(stage: Stage): ReactNode {
    return (
      <>
        <GlCanvas
          stage={stage}
          store={store}
          createRenderer={(gl) => createExperimentRenderer(gl, stage, SIMULATIONS[experiment.id])}
        />
        <ExperimentOverlay svg={experiment.overlaySvg} stage={stage} />
        <GestureArea
          label={experiment.alt}
          onDrag={sliderState.dragValues}
          onTap={prediction && startTrial}
        />
      </>
    );
  }

  const table = <ResultsTable measurements={measurements} />;
  const returnButton = <TextButton label="Keep experimenting" onPress={() => setPage('trials')} />;
  const stepByPage = {
    prediction: 'Predict',
    trials: valueCount === 0 ? 'Run' : 'Measure',
    conclusion: 'Conclude',
    summary: 'Conclude',
  };
  const contentByPage = {
    prediction: (
      <QuestionView question={experiment.prediction} isGraded={false} onAnswer={submitPrediction} />
    ),
    trials: (
      <>
        <AppText variant="caption">{experiment.method}</AppText>
        <SliderList {...sliderState} />
        <View style={styles.buttons}>
          <PrimaryButton
            label={experiment.action}
            isDisabled={isRunning}
            onPress={startTrial}
            style={styles.runButton}
          />
          {canConclude ? (
            <Chip label="Draw a conclusion" isHighlighted onPress={() => setPage('conclusion')} />
          ) : (
            <AppText variant="smallLabel" tone="textSecondary">
              {valueCount} of {REQUIRED_VALUE_COUNT} settings tried
            </AppText>
          )}
        </View>
        {hint !== undefined && (
          <AppText variant="smallLabel" tone="brand">
            {hint}
          </AppText>
        )}
        {/* The stage's labels stop growing where they would cover the apparatus. */}
        {isLargeText && valueCount === 0 && (
          <AppText variant="caption" tone="textSecondary">
            {experiment.alt}
          </AppText>
        )}
        {table}
      </>
    ),
    conclusion: (
      <>
        {table}
        <QuestionView question={experiment.conclusion} onAnswer={() => setPage('summary')} />
        {returnButton}
      </>
    ),
    summary: (
      <>
        <DetailCard title={experiment.conclusion.answer} body={experiment.explanation}>
          <AppText variant="smallLabel" tone={prediction?.feedback ? 'brand' : 'correct'}>
            You predicted “{prediction?.text}”. {prediction?.feedback ?? 'Your results agree.'}
          </AppText>
          <LessonChips lessonIds={lessonIds} />
        </DetailCard>
        {returnButton}
      </>
    ),
  };

  return (
    <SceneLayout
      renderStage={renderStage}
      pageKey={page}
      isPanelAnchoredToEnd={page === 'trials' && hasShortTable}
      hasAboutCard={page === 'trials'}
      controls={
        <>
          <StepIndicator steps={STEPS} currentStep={stepByPage[page]} />
          {contentByPage[page]}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  runButton: { flexGrow: 1 },
});
