import type { OutputBlock } from '@tawny/domain/studio';

const MAX_ROW_LENGTH = 1000;

function splitText(text: string): string[] {
  const rows: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const candidate = text.slice(startIndex, startIndex + MAX_ROW_LENGTH);
    const isLastRow = startIndex + candidate.length === text.length;
    const lineEndIndex = candidate.lastIndexOf('\n');
    const row = isLastRow || lineEndIndex < 0 ? candidate : candidate.slice(0, lineEndIndex + 1);
    rows.push(row.endsWith('\n') ? row.slice(0, -1) : row);
    startIndex += row.length;
  }
  return rows;
}

/** Divides text at line ends into the rows of a list, so that a megabyte is never laid out at once. */
export function splitOutput(output: OutputBlock[]): OutputBlock[] {
  return output.flatMap((block): OutputBlock[] =>
    block.kind === 'table' ? [block] : splitText(block.text).map((text) => ({ ...block, text })),
  );
}
