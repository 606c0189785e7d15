export const MEMORY_ADVICE = 'Look for a list or a text that is huge or keeps growing.';

/** The first match applies. V8 and JavaScriptCore word the same JavaScript error differently. */
const EXPLANATIONS: [RegExp, string][] = [
  [
    /MemoryError|out of memory|Invalid string length|Array buffer allocation failed/i,
    `Your program ran out of memory. ${MEMORY_ADVICE}`,
  ],
  [
    /Invalid (typed )?array (buffer )?length/,
    'That length is too large, negative or not a whole number.',
  ],
  [
    /RecursionError|StackOverflowError|Maximum call stack/,
    'A function keeps calling itself. Give it a case in which it stops.',
  ],
  [
    /^ReferenceError: (Can't find variable: )?(document|window)\b/,
    'There is no web page here. To work with one, start an HTML project.',
  ],
  [
    /^ReferenceError: (Can't find variable: )?use[A-Z]/,
    'Import it on the first line, as in: import { useState } from "react";',
  ],
  [
    /^ModuleNotFoundError|^ReferenceError: .*\brequire\b|'import' and 'export' may/,
    'That module isn’t available here.',
  ],
  [/^NameError|^ReferenceError/, 'That name isn’t known. Check its spelling and capitals.'],
  [
    /unterminated (f-)?string|unclosed string|unrecognized token: "['"]/i,
    'A text needs the same quote mark at both ends.',
  ],
  [
    /cannot find symbol|package \S+ does not exist/,
    'That name isn’t known. Check its spelling and capitals, and your imports.',
  ],
  [/InputMismatchException|NumberFormatException/, 'That text isn’t the kind of number expected.'],
  [/^IndentationError|^TabError/, 'Check the spaces at the start of the line.'],
  [
    /can only concatenate str|unsupported operand.*'str'|not supported between.*'str'/,
    'Text and numbers don’t mix. Convert one with str() or int().',
  ],
  [/invalid literal for int/, 'int() needs text that is a whole number, such as "42".'],
  [/^IndexError|IndexOutOfBoundsException/, 'There’s no item at that position. The first is at 0.'],
  [
    /Assignment to constant|assign to readonly/,
    'A const can’t change. Declare it with let instead.',
  ],
  [
    /properties of (null|undefined)|(null|undefined) is not an object/,
    'The value before a dot is missing, or doesn’t exist yet.',
  ],
  [/Unterminated JSX/, 'Close every tag, as in <p></p> or <input />.'],
  [
    /Unterminated regular expression/,
    'Check each slash. In React, put neighbouring tags inside one <div>.',
  ],
  [
    /Too many re-renders/,
    'State is set on every render. Give handlers a function, as in onClick={() => …}.',
  ],
  [
    /^SecurityError|^NetworkError|Failed to fetch|Load failed/,
    'Code here can’t use the internet or store data.',
  ],
  [/^Script error/, 'Check the code that your script adds to the page, such as an onclick.'],
  [/^EvalError/, 'A preview can’t run text as code. Write the code directly instead.'],
  [/^no such (table|column)/, 'Check the names under Tables. Text needs single quotes.'],
  [/^near .*: syntax error/, 'Check the spelling here, and the comma or semicolon before it.'],
  [
    /Unexpected token|reached end of file while parsing/,
    'Look here and just above for a missing or extra bracket or comma.',
  ],
];

/** Returns advice for the error messages that beginners meet most often. */
export function explainError(errorMessage: string): string | undefined {
  const [, explanation] = EXPLANATIONS.find(([pattern]) => pattern.test(errorMessage)) ?? [];
  return explanation;
}
