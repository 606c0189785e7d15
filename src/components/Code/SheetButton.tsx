import { useState } from 'react';
import type { ReactNode } from 'react';

import { Chip } from '../Chip';
import { Glyph } from '../Glyph';
import type { GlyphName } from '../Glyph';
import { GlyphButton } from '../GlyphButton';
import { Sheet } from '../Sheet';

interface SheetButtonProps {
  glyph: GlyphName;
  /** Names both the button and its sheet. */
  label: string;
  isLabelVisible?: boolean;
  children: (closeSheet: () => void) => ReactNode;
}

export function SheetButton({
  glyph,
  label,
  isLabelVisible = false,
  children,
}: SheetButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      {isLabelVisible ? (
        <Chip label={label} leading={<Glyph name={glyph} size={18} />} onPress={openSheet} />
      ) : (
        <GlyphButton glyph={glyph} label={label} onPress={openSheet} />
      )}
      <Sheet title={label} isVisible={isOpen} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}
