/** Words that carry no part of an answer. Negations are absent because they can decide one. */
export const STOP_WORDS = new Set(
  `a about also an and are as at be because been by can do does for from had has have he her his i
  if in into is it it's its of on or she so than that the their them then there these they this
  those to was we were what when which while who will with would you your`.split(/\s+/),
);

/** How a reply can name an answer that is a symbol. */
export const SYMBOL_NAMES = new Map([
  ['.', ['full stop', 'dot']],
  [',', ['comma']],
  [':', ['colon']],
  [';', ['semicolon']],
  ['?', ['question mark']],
  ['!', ['exclamation mark', 'exclamation point']],
  ["'", ['apostrophe']],
  ['*', ['asterisk', 'multiplication sign']],
  ['/', ['slash', 'division sign']],
  ['-', ['hyphen', 'dash']],
  ['_', ['underscore']],
  ['#', ['hash']],
  ['%', ['modulo']],
  ['^', ['caret']],
  ['&', ['ampersand']],
  ['<', ['less than']],
  ['>', ['greater than']],
  ['≤', ['less than or equal']],
  ['<=', ['less than or equal']],
  ['≥', ['greater than or equal']],
  ['>=', ['greater than or equal']],
  ['≠', ['not equal']],
  ['!=', ['not equal']],
  ['==', ['double equals']],
  ['()', ['parentheses', 'round brackets']],
  ['[]', ['square brackets']],
  ['{}', ['braces', 'curly brackets']],
  ['∞', ['infinity']],
]);
