import type { OutputBlock } from '@tawny/domain/studio';

const MAX_ROW_LENGTH = 1000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Returns up to `MAX_ROW_LENGTH` code units from `startIndex`, without dividing a surrogate pair. */
function sliceRow(text: string, startIndex: number): string {
  const endIndex = startIndex + MAX_ROW_LENGTH;
  const dividesPair = (text.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
  return text.slice(startIndex, dividesPair ? endIndex - 1 : endIndex);
}

function splitText(text: string): string[] {
  const rows: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const candidate = sliceRow(text, startIndex);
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
