import type { SampleDatabase } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Section } from '../Section';
import { ResultTable } from './ResultTable';
import { SheetButton } from './SheetButton';

interface TablesButtonProps {
  database: SampleDatabase;
  isLabelVisible?: boolean;
}

export function TablesButton({ database, isLabelVisible }: TablesButtonProps): ReactNode {
  return (
    <SheetButton glyph="server-outline" label="Tables" isLabelVisible={isLabelVisible}>
      {() => (
        <>
          <AppText tone="textSecondary">Every run starts with a fresh copy of these.</AppText>
          {database.tables.map((table) => (
            <Section key={table.name} title={table.name}>
              <ResultTable table={table} />
            </Section>
          ))}
        </>
      )}
    </SheetButton>
  );
}
