import { type Function as FunctionNode, type Node, parse, type Program } from 'acorn';
import { simple as walkTree } from 'acorn-walk';
import MagicString from 'magic-string';

import { GUARD_NAME } from './deadlineGuard';

const GUARD_CALL = `${GUARD_NAME}()`;

export class SourceSyntaxError extends SyntaxError {
  readonly line: number;

  /** Acorn and Sucrase both end the message of `parserError` with "(line:column)". */
  constructor(parserError: unknown, firstLine = 1) {
    const text = parserError instanceof Error ? parserError.message : String(parserError);
    const [, message = text, line = '1'] = /^(.*) \((\d+):\d+\)$/s.exec(text) ?? [];
    super(message);
    this.line = firstLine + Number(line) - 1;
  }
}

function parseScript(source: string, firstLine: number): Program {
  try {
    return parse(source, {
      ecmaVersion: 'latest',
      allowAwaitOutsideFunction: true,
      allowReturnOutsideFunction: true,
      allowHashBang: false,
    });
  } catch (error) {
    throw new SourceSyntaxError(error, firstLine);
  }
}

/**
 * Adds a call of the deadline guard to every loop and function, without moving any line.
 * `firstLine` is the line of the learner's document on which `source` starts.
 */
export function instrumentScript(source: string, firstLine = 1): string {
  // `innerHTML +=` submits the scripts and handlers of a page again.
  if (source.includes(GUARD_CALL)) return source;
  const output = new MagicString(source);

  // The walk visits children first, so an outer wrapper has to enclose the existing ones.
  function wrapNode({ start, end }: Node, prefix: string, suffix: string): void {
    output.prependRight(start, prefix).appendLeft(end, suffix);
  }

  function guardLoop({ body }: { body: Node }): void {
    wrapNode(body, `{${GUARD_CALL};`, '}');
  }

  function guardFunction({ body }: FunctionNode): void {
    if (body.type !== 'BlockStatement') {
      wrapNode(body, `(${GUARD_CALL},`, ')');
      return;
    }
    const firstStatement = body.body.find((statement) => !('directive' in statement));
    if (firstStatement) output.prependRight(firstStatement.start, `${GUARD_CALL};`);
  }

  walkTree(parseScript(source, firstLine), {
    WhileStatement: guardLoop,
    DoWhileStatement: guardLoop,
    ForStatement: guardLoop,
    ForInStatement: guardLoop,
    ForOfStatement: guardLoop,
    Function: guardFunction,
  });
  return output.toString();
}
