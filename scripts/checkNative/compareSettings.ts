/** Values read from a native project, by name. Arrays are compared as sets. */
export type NativeSettings = Record<string, unknown>;

function describeDifferences(actual: unknown, expected: unknown): string[] {
  if (Array.isArray(actual) && Array.isArray(expected)) {
    return [
      ...actual.filter((item) => !expected.includes(item)).map((item) => `unexpected ${item}`),
      ...expected.filter((item) => !actual.includes(item)).map((item) => `missing ${item}`),
    ];
  }
  return actual === expected
    ? []
    : [`found ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}

/** Returns one message for each difference. */
export function compareSettings(
  platform: string,
  actual: NativeSettings,
  expected: NativeSettings,
): string[] {
  return Object.keys({ ...expected, ...actual }).flatMap((name) =>
    describeDifferences(actual[name], expected[name]).map(
      (difference) => `${platform} ${name}: ${difference}`,
    ),
  );
}
