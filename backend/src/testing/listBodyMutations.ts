const UNUSUAL_STRINGS = ['', '\u0000', '\ud800', '__proto__', 'constructor', '%', '9'.repeat(30)];
/** JSON text, because JSON.stringify cannot write 1e999. */
const UNUSUAL_JSON_VALUES = [
  ...['null', 'true', '[]', '{}', '-1', '0.5', '9007199254740991', '1e308', '1e999'],
  '{"__proto__":{"updatedAt":1}}',
  '{"constructor":null,"toString":null,"length":1e15}',
  ...UNUSUAL_STRINGS.map((text) => JSON.stringify(text)),
];
const PLACEHOLDER = '<mutation>';

/** Returns JSON texts, each of which differs from `value` at one position. */
export function listBodyMutations(value) {
  const mutations = [...UNUSUAL_JSON_VALUES];
  if (typeof value === 'string') {
    mutations.push(...UNUSUAL_STRINGS.map((suffix) => JSON.stringify(value + suffix)));
  }
  if (typeof value === 'object') {
    for (const [key, child] of Object.entries(value)) {
      const template = JSON.stringify(
        Object.assign(structuredClone(value), { [key]: PLACEHOLDER }),
      );
      mutations.push(
        ...listBodyMutations(child).map((json) => template.replace(`"${PLACEHOLDER}"`, json)),
      );
    }
  }
  return mutations;
}
