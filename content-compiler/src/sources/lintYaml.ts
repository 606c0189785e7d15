import { type Document, isScalar, type Pair, type Scalar, visit, type YAMLSeq, isPair } from 'yaml';

interface YamlProblem {
  offset: number;
  message: string;
}

/** The keys whose lists hold phrases, where the wording can show that a comma split an item. */
const PHRASE_LIST_KEYS = ['answer', 'wrong'];
const CONJUNCTION_PATTERN =
  /^(and|but|or|nor|so|then|yet|because|(al)?though|while|whereas|which)( |$)/;
const QUOTE_ADVICE = 'put the whole text in double quotes';
const LATEX_ESCAPE_PATTERN = /\\([abefrtvLNP_]|n(?=(u|e|eq|ot|abla)\b))/;

/** The parser misnames these faults of pasted text or, for a no-break space, accepts them. */
const PASTE_ARTIFACTS: [RegExp, string][] = [
  [/^\t+ *\S/gm, 'a tab indents this line; use spaces'],
  [
    /^ *(-|[\w-]+:)?\u00a0|(\u00a0\p{L}+){3}/gmu,
    'a no-break space (U+00A0) stands where an ordinary space is expected',
  ],
  [/^```/gm, 'remove this Markdown code fence'],
];

export function listPasteArtifacts(text: string): YamlProblem[] {
  return PASTE_ARTIFACTS.flatMap(([pattern, message]) =>
    [...text.matchAll(pattern)].map(({ index }) => ({ offset: index, message })),
  );
}

function isPlainScalar(node: unknown): node is Scalar<string> {
  return isScalar(node) && node.type === 'PLAIN';
}

function findScalarProblem(scalar: Scalar, text: string): string | undefined {
  const [start = 0, end = 0] = scalar.range ?? [];
  if (scalar.anchor !== undefined || scalar.tag !== undefined) {
    return `a leading & or ! is YAML syntax and drops the first word; ${QUOTE_ADVICE}`;
  }
  if (scalar.type === 'PLAIN' && /^ ?#/.test(text.slice(end, end + 2))) {
    return `" #" starts a comment and truncates the text after "${scalar.value}"; ${QUOTE_ADVICE}, or put two spaces before a real comment`;
  }
  const escape = LATEX_ESCAPE_PATTERN.exec(text.slice(start, end).replaceAll('\\\\', ''));
  if (scalar.type === 'QUOTE_DOUBLE' && escape) {
    return `${escape[0]} is an escape sequence inside double quotes; use single quotes or none`;
  }
  return undefined;
}

function continuesPhrase(left: string, right: string): boolean {
  const changesCase = /^\p{Lu}[\p{Ll} ]/u.test(left) && /^\p{Ll}+([ '’.]|$)/u.test(right);
  // Options that all start with a conjunction are parallel, and a lone one belongs to a word bank.
  const startsClause =
    CONJUNCTION_PATTERN.test(right) && right.includes(' ') && !CONJUNCTION_PATTERN.test(left);
  return changesCase || startsClause;
}

function isSplitItem(left: string, separator: string, right: string, isPhrase: boolean): boolean {
  const splitsParentheses = /\([^)]*$/.test(left) && /^[^(]*\)/.test(right);
  const digitGroupPattern = isPhrase ? /^\d{3}(?!\d)/ : /^0\d\d(?!\d)/;
  const splitsNumber = separator === ',' && /\d$/.test(left) && digitGroupPattern.test(right);
  return splitsParentheses || splitsNumber || (isPhrase && continuesPhrase(left, right));
}

/** Finds valid YAML that silently truncates or splits the author's text. */
export function lintYaml(document: Document, text: string): YamlProblem[] {
  const problems: YamlProblem[] = [];

  function addProblem({ range }: Pick<Scalar, 'range'>, message: string | undefined): void {
    if (message) {
      problems.push({ offset: range?.[0] ?? 0, message });
    }
  }

  function checkFlowList({ items }: YAMLSeq, isPhrase: boolean): void {
    items.forEach((right, index) => {
      const left = items[index - 1];
      if (isPlainScalar(left) && isPlainScalar(right)) {
        const separator = text.slice(left.range?.[1], right.range?.[0]);
        if (isSplitItem(left.value, separator, right.value, isPhrase)) {
          const items = `"${left.value}" and "${right.value}"`;
          addProblem(right, `a comma inside [ ] makes two items, ${items}; quote each item`);
        }
      }
    });
  }

  function checkFlowPair({ key, value }: Pair): void {
    if (value === null && isScalar(key)) {
      addProblem(key, `a comma inside { } makes "${key.value}" a separate key; ${QUOTE_ADVICE}`);
    }
  }

  visit(document, {
    Alias: (_key, alias) => addProblem(alias, `a leading * is a YAML alias; ${QUOTE_ADVICE}`),
    Scalar: (_key, scalar) => addProblem(scalar, findScalarProblem(scalar, text)),
    Map: (_key, map) => (map.flow ? map.items.forEach(checkFlowPair) : undefined),
    Seq: (_key, list, ancestors) => {
      const parent = ancestors.at(-1);
      if (list.flow) {
        checkFlowList(list, isPair(parent) && PHRASE_LIST_KEYS.includes(String(parent.key)));
      }
    },
  });
  return problems;
}

/**
 * An unquoted ": " makes the parser nest the keys that follow it. Replacing that colon, at the same
 * offset, lets the rest of the file be checked in the same run.
 */
export function maskUnquotedColons(document: Document, text: string): string {
  return document.errors
    .filter(({ code }) => code === 'BLOCK_AS_IMPLICIT_KEY')
    .reduce(
      (result, { pos: [offset] }) =>
        result.slice(0, offset) +
        result.slice(offset).replace(/.*/, (line) => line.replace(/:(?= |$)/g, ';')),
      text,
    );
}

export function listSyntaxErrors(document: Document): YamlProblem[] {
  return document.errors.map(({ code, message, pos: [offset] }) => {
    switch (code) {
      case 'BLOCK_AS_IMPLICIT_KEY':
      case 'BLOCK_IN_FLOW':
        return { offset, message: `an unquoted ": " inside text starts a map; ${QUOTE_ADVICE}` };
      case 'DUPLICATE_KEY':
        return { offset, message: 'duplicate key: the ids, options or keys of a map must differ' };
      case 'BAD_DQ_ESCAPE':
        return { offset, message: `${message}; write LaTeX in single quotes or none` };
      default:
        return {
          offset,
          message: `invalid YAML (${message}); check the indentation, and if the text starts with punctuation or holds ": ", ${QUOTE_ADVICE}`,
        };
    }
  });
}
