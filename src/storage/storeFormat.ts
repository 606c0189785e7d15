import { z } from 'zod';

export interface StoreDefinition<State> {
  /** The AsyncStorage key. State that changes together shares one key, so that it is written atomically. */
  key: string;
  schema: z.ZodType<State>;
  initialState: State;
  /** `migrations[index]` converts the state of format version `index + 1` to the next version. */
  migrations: ((state: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

function getFormatVersion<State>(definition: StoreDefinition<State>): number {
  return definition.migrations.length + 1;
}

export function serializeState<State>(definition: StoreDefinition<State>, state: State): string {
  return JSON.stringify({ version: getFormatVersion(definition), state });
}

/** Throws when `text` is malformed, fails the schema or has a newer format version. */
export function deserializeState<State>(definition: StoreDefinition<State>, text: string): State {
  const { version, state } = envelopeSchema.parse(JSON.parse(text));
  const supportedVersion = getFormatVersion(definition);
  if (version > supportedVersion) {
    throw new RangeError(
      `key "${definition.key}" has format version ${version}, expected at most ${supportedVersion}`,
    );
  }
  const migratedState = definition.migrations
    .slice(version - 1)
    .reduce((currentState, migrate) => migrate(currentState), state);
  return definition.schema.parse(migratedState);
}
