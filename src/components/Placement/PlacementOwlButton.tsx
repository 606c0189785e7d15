import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useOwlPanelStore } from '../../context/OwlPanelContext';
import { useOpenOwl } from '../../hooks/tutor/useOpenOwl';
import type { OwlTarget } from '../../utils/tutor/owlTarget';
import { AppText } from '../AppText';
import { OwlButton } from '../Owl/OwlButton';
import { PrimaryButton } from '../PrimaryButton';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';

interface PlacementOwlButtonProps {
  target: OwlTarget;
  isHintAccepted: boolean;
  onAcceptHint: () => void;
}

/** Opens the owl in hint mode once the learner accepts that the question counts as incorrect. */
export function PlacementOwlButton({
  target,
  isHintAccepted,
  onAcceptHint,
}: PlacementOwlButtonProps): ReactNode {
  const panelStore = useOwlPanelStore();
  const openOwl = useOpenOwl(target);
  const [isConfirming, setIsConfirming] = useState(false);

  // A tablet's side panel stays open across screens and questions, and would show this hint.
  useFocusEffect(
    useCallback(() => {
      if (!isHintAccepted) panelStore.setState({ isOpen: false });
    }, [panelStore, isHintAccepted]),
  );

  function openSheet(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function closeSheet(): void {
    setIsConfirming(false);
  }

  function acceptHint(): void {
    closeSheet();
    onAcceptHint();
    openOwl();
  }

  return (
    <>
      <OwlButton onPress={isHintAccepted ? openOwl : openSheet} />
      <Sheet title="Would a hint help?" isVisible={isConfirming} onClose={closeSheet}>
        <AppText tone="textSecondary">
          This question then counts as “I don’t know”, so the test skips only lessons you know.
        </AppText>
        <PrimaryButton label="Get a hint" onPress={acceptHint} />
        <TextButton label="Try on my own" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
