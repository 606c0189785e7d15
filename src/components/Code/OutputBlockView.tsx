import type { OutputBlock } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { ResultTable } from './ResultTable';

const TONE_BY_KIND = { stdout: 'text', stderr: 'danger', stdin: 'brand' } as const;

interface OutputBlockViewProps {
  block: OutputBlock;
}

export function OutputBlockView({ block }: OutputBlockViewProps): ReactNode {
  if (block.kind === 'table') {
    return <ResultTable table={block} />;
  }
  return (
    <AppText selectable variant="code" tone={TONE_BY_KIND[block.kind]}>
      {block.kind === 'stdin' ? `› ${block.text}` : block.text}
    </AppText>
  );
}
