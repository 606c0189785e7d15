import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '../Chip';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';
import { LearnerOwl } from '../Owl/LearnerOwl';
import { PrimaryButton } from '../PrimaryButton';
import { RichText } from '../RichText';
import { Sheet } from '../Sheet';

interface HintButtonProps {
  hint: string;
}

export function HintButton({ hint }: HintButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openHint(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip label="Hint" leading={<LearnerOwl size={30} />} onPress={openHint} />
      <Sheet
        title="A hint from Tawny"
        leading={<AnimatedLearnerOwl size={56} mood="thinking" />}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RichText text={hint} />
        <PrimaryButton label="Got it" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
