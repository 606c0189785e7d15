const CODE_FENCE_PATTERN = /^ *```.*$/m;

interface ReplyBlock {
  /** Verbatim code, or prose with inline markup. */
  text: string;
  isCode: boolean;
}

function convertBlockMarkup(text: string): string {
  return text.replace(/^#{1,6} +(.+)$/gm, '**$1**').replace(/^ *[-*] +/gm, '• ');
}

/** Models write Markdown code fences, headings and lists even when they are asked not to. */
export function splitReplyBlocks(replyText: string): ReplyBlock[] {
  return replyText
    .split(CODE_FENCE_PATTERN)
    .map((part, index) => {
      const text = part.replace(/^[\r\n]+/, '').trimEnd();
      const isCode = index % 2 === 1;
      return { text: isCode ? text : convertBlockMarkup(text), isCode };
    })
    .filter(({ text }) => text !== '');
}
