interface InlineSpan {
  text: string;
  style: 'plain' | 'bold' | 'italic' | 'code';
}

const CODE = '`[^`]+`';
const BOLD = '(?<![\\w)*])\\*\\*(?=\\*?[^\\s*])(?:`[^`]+`|[^`])+?(?<!\\s)\\*\\*(?!\\*)';
/** Inside a word only letters can be bold: `habl**o**` is markup and `x**2 + y**2` is not. */
const BOLD_IN_WORD = '\\*\\*\\p{L}+\\*\\*';
const ITALIC = '(?<![\\w)*])\\*(?![\\s*])(?:`[^`]+`|\\*\\*[^*`]+\\*\\*|[^*`])+(?<!\\s)\\*(?!\\*)';

/** The capture group makes `split` return the marked-up parts at the odd indexes. */
const MARKUP_PATTERN = new RegExp(`(${CODE}|${BOLD}|${BOLD_IN_WORD}|${ITALIC})`, 'u');

function parseMarkedUpPart(part: string): InlineSpan[] {
  if (part.startsWith('`')) return [{ text: part.slice(1, -1), style: 'code' }];
  if (part.startsWith('**')) return parseSpans(part.slice(2, -2), 'bold');
  return parseSpans(part.slice(1, -1), 'italic');
}

function parseSpans(text: string, style: InlineSpan['style']): InlineSpan[] {
  return text
    .split(MARKUP_PATTERN)
    .flatMap((part, index) => (index % 2 === 1 ? parseMarkedUpPart(part) : [{ text: part, style }]))
    .filter((span) => span.text !== '');
}

/**
 * Splits `text` at `**bold**`, `*italic*` and `` `code` `` markup. Nested markup takes the innermost
 * style. An asterisk that is unpaired, spaced or between operands stays text.
 */
export function parseInlineMarkup(text: string): InlineSpan[] {
  return parseSpans(text, 'plain');
}

export function stripInlineMarkup(text: string): string {
  return parseInlineMarkup(text)
    .map((span) => span.text)
    .join('');
}
