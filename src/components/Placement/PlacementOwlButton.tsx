import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useOwlPanelStore } from '../../context/OwlPanelContext';
import { useOpenOwl } from '../../hooks/tutor/useOpenOwl';
import { AppText } from '../AppText';
import { OwlButton } from '../Owl/OwlButton';
import { PrimaryButton } from '../PrimaryButton';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';

interface PlacementOwlButtonProps {
  isSkipped: boolean;
  onSkip: () => void;
}

/** The test has no hints. A free chat could answer the question, so opening one skips it. */
export function PlacementOwlButton({ isSkipped, onSkip }: PlacementOwlButtonProps): ReactNode {
  const panelStore = useOwlPanelStore();
  const openOwl = useOpenOwl();
  const [isConfirming, setIsConfirming] = useState(false);

  // A tablet's side panel stays open across screens and questions.
  useFocusEffect(
    useCallback(() => {
      if (!isSkipped) panelStore.setState({ isOpen: false });
    }, [panelStore, isSkipped]),
  );

  function openSheet(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function closeSheet(): void {
    setIsConfirming(false);
  }

  function skipQuestion(): void {
    closeSheet();
    onSkip();
    openOwl();
  }

  return (
    <>
      <OwlButton onPress={isSkipped ? openOwl : openSheet} />
      <Sheet title="Skip this question?" isVisible={isConfirming} onClose={closeSheet}>
        <AppText tone="textSecondary">
          The test has no hints. If you chat with Tawny now, this question counts as “I don’t know”.
        </AppText>
        <PrimaryButton label="Skip it and chat" onPress={skipQuestion} />
        <TextButton label="Try on my own" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
