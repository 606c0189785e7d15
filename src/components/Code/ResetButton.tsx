import type { ReactNode } from 'react';

import { DangerButton } from '../Account/DangerButton';
import { AppText } from '../AppText';
import { SheetButton } from './SheetButton';

interface ResetButtonProps {
  onReset: () => void;
}

export function ResetButton({ onReset }: ResetButtonProps): ReactNode {
  return (
    <SheetButton glyph="refresh" label="Start again">
      {(closeSheet) => (
        <>
          <AppText tone="textSecondary">This puts back the code that you started with.</AppText>
          <DangerButton
            label="Replace my code"
            onPress={() => {
              onReset();
              closeSheet();
            }}
          />
        </>
      )}
    </SheetButton>
  );
}
