import { getDistance } from '@tawny/domain/figures';
import type { Point } from '@tawny/domain/figures';
import { CASE_PICTURE_SIZE, CLUE_RADIUS } from '@tawny/domain/puzzles';
import type { Clue, DetectiveCase } from '@tawny/domain/puzzles';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CasePicture } from './CasePicture';
import { useCaseProgress } from './useCaseProgress';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import { CLUE_NOTE_COLOR } from '../../../theme/labColors';
import { AppText } from '../../AppText';
import { FormMessage } from '../../FormMessage';
import { PrimaryButton } from '../../PrimaryButton';
import { StatusMark } from '../../Task/StatusMark';
import { TextButton } from '../../TextButton';
import { ChoiceChips } from '../ChoiceChips';
import { DetailCard } from '../DetailCard';
import { QuestionView } from '../QuestionView';
import { SceneLayout } from '../SceneLayout';
import { StepIndicator } from '../StepIndicator';

const STEPS = ['Examine', 'Decide', 'Prove', 'Solved'] as const;
const INITIAL_LENS_POSITION = { x: CASE_PICTURE_SIZE / 2, y: CASE_PICTURE_SIZE / 2 };

interface CaseViewProps {
  detectiveCase: DetectiveCase;
  onClose: () => void;
}

export function CaseView({ detectiveCase, onClose }: CaseViewProps): ReactNode {
  const { clues, verdict, proof } = detectiveCase;
  const { step, foundClues, addClue, setStep, solveCase } = useCaseProgress(detectiveCase);
  const lensPosition = useSharedValue(INITIAL_LENS_POSITION);
  // `lensPosition.get()` returns the previous value until the UI thread has applied a `set`.
  const latestLensPosition = useRef(INITIAL_LENS_POSITION);
  const [selectedClue, setSelectedClue] = useState(foundClues[0]);
  const [rejectedClue, setRejectedClue] = useState<Clue>();
  // A clue or a hint would otherwise push the page's button out of view on a small phone.
  const isPanelAnchoredToEnd =
    (step === 'Examine' && foundClues.length > 0) ||
    (step === 'Prove' && rejectedClue !== undefined);
  const announcementByStep = {
    Examine: detectiveCase.brief,
    Decide: verdict.prompt,
    Prove: `Yes: ${verdict.answer}. ${proof.prompt}`,
    Solved: `Case closed. ${detectiveCase.explanation}`,
  };
  useChangeAnnouncement(announcementByStep[step]);
  useChangeAnnouncement(selectedClue && `${selectedClue.name}. ${selectedClue.text}`);

  function moveLens({ x, y }: Point): void {
    latestLensPosition.current = { x, y };
    lensPosition.set({ x, y });
    const [nearestClue] = clues
      .filter((clue) => getDistance(clue, { x, y }) <= CLUE_RADIUS)
      .sort((left, right) => getDistance(left, { x, y }) - getDistance(right, { x, y }));
    if (nearestClue && nearestClue !== selectedClue) {
      setSelectedClue(nearestClue);
      addClue(nearestClue);
    }
  }

  function showClue(isMatch: (clue: Clue) => boolean): void {
    const clue = clues.find(isMatch);
    if (clue) {
      moveLens(clue);
    }
  }

  function submitProof(): void {
    if (selectedClue?.name === proof.clue) {
      solveCase();
    } else {
      setRejectedClue(selectedClue);
    }
  }

  const evidence = (
    <>
      <ChoiceChips
        label="Clues"
        options={foundClues.map(({ name }) => name)}
        selectedOption={selectedClue?.name}
        onSelect={(name) => showClue((clue) => clue.name === name)}
      />
      <AppText variant="smallProse" style={styles.clueText}>
        {selectedClue?.text ??
          'Drag the magnifying glass over the scene, or tap anything that catches your eye.'}
      </AppText>
    </>
  );
  const contentByStep = {
    Examine: (
      <>
        <AppText role="heading" variant="heading">
          {detectiveCase.title}
        </AppText>
        <AppText variant="smallProse">{detectiveCase.brief}</AppText>
        {evidence}
        {foundClues.length === clues.length ? (
          <PrimaryButton label="Solve the case" onPress={() => setStep('Decide')} />
        ) : (
          <TextButton
            label={`Show me a clue (${clues.length - foundClues.length} left)`}
            onPress={() => showClue((clue) => !foundClues.includes(clue))}
          />
        )}
      </>
    ),
    Decide: (
      <>
        {evidence}
        <QuestionView question={verdict} onAnswer={() => setStep('Prove')} />
      </>
    ),
    Prove: (
      <>
        <AppText variant="label" tone="correct">
          Yes: {verdict.answer}
        </AppText>
        <AppText variant="smallProse">{proof.prompt}</AppText>
        {evidence}
        {rejectedClue === selectedClue && (
          <FormMessage kind="info" message={`That doesn’t settle it. ${proof.hint}`} />
        )}
        <PrimaryButton label="Present this clue" onPress={submitProof} />
      </>
    ),
    Solved: (
      <>
        <DetailCard
          title="Case closed"
          body={detectiveCase.explanation}
          lessonId={detectiveCase.lessonId}
          leading={<StatusMark status="correct" />}
        />
        <PrimaryButton label="Choose another case" onPress={onClose} />
      </>
    ),
  };

  return (
    <SceneLayout
      renderStage={(stage) => (
        <CasePicture
          detectiveCase={detectiveCase}
          stage={stage}
          foundClues={foundClues}
          lensPosition={lensPosition}
          getLensPosition={() => latestLensPosition.current}
          onMoveLens={moveLens}
        />
      )}
      pageKey={step}
      isPanelAnchoredToEnd={isPanelAnchoredToEnd}
      controls={
        <>
          <StepIndicator steps={STEPS} currentStep={step} />
          {contentByStep[step]}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  clueText: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    fontSize: 15,
    lineHeight: 20,
    color: WORLD_COLORS.panel,
    backgroundColor: CLUE_NOTE_COLOR,
  },
});
