import { describe, expect, it } from 'vitest';

import { timeEventsBuilder } from './timeEventsBuilder';
import { createContentFixture } from '../../testing/contentFixture';
import { runBuilder } from '../../testing/runBuilder';

const FILE = 'scenes/time-events/events.yaml';

async function buildEvents(secondLine, selectedPaths = [FILE]) {
  const source = `- 1687 | physics | Europe | Principia | Three laws.\n- ${secondLine}`;
  const options = { ...createContentFixture({ [FILE]: source }), selectedPaths };
  const { packs, diagnostics } = await runBuilder(timeEventsBuilder, options);
  return { ...packs[0], diagnostics };
}

describe('timeEventsBuilder', () => {
  it.each([
    ['c.', 'approximate'],
    ['trad.', 'traditional'],
  ])('marks a date with the prefix "%s" as %s', async (prefix, dating) => {
    const { events } = await buildEvents(
      `${prefix} 250 BCE | physics | Europe | Floating | Upthrust.`,
    );

    expect(events[0]).toMatchObject({ year: -250, dating, title: 'Floating' });
  });

  it.each([
    ['2025 | physics | Asia | Title | Text.', 'received "2025"'],
    ['0 | physics | Asia | Title | Text.', 'received "0"'],
    ['1900 | magic | Asia | Title | Text.', 'no subject has the id "magic"'],
    ['1900 | physics | Asia | Principia | Text.', 'another event already has "Principia"'],
    ['1900 | physics | Title | Text.', 'expected "date | subject | region | title | text"'],
  ])('reports "%s" at its line', async (line, message) => {
    const { diagnostics } = await buildEvents(line);

    expect(diagnostics).toEqual([
      { file: FILE, line: 2, message: expect.stringContaining(message) },
    ]);
  });

  it('checks coverage when all events are selected', async () => {
    const { diagnostics } = await buildEvents('1900 | physics | Asia | Title | Text.', []);

    expect(diagnostics[0].message).toBe('expected 1200 or more events in total, received 2');
  });
});
