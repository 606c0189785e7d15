import { MAX_ADVENTURE_STEP_COUNT } from '@tawny/domain/studio';
import { describe, expect, it } from 'vitest';

import { createWorld } from './createWorld';

/** The owl starts in the top left corner, facing east. */
function performCommands(grid, commandNames, goal = { x: 9, y: 9 }) {
  const world = createWorld({ grid, start: { x: 0, y: 0, heading: 1 }, goal });
  const literals = commandNames.map((name, index) => world.performCommand(name, index + 1));
  return { ...world.trace, lastLiteral: literals.at(-1) };
}

describe('createWorld', () => {
  it.each([
    ['treeAhead', '.#', ['move']],
    ['treeAhead', '.', ['move']],
    ['waterAhead', '.~', ['move']],
    ['gateAhead', '.G', ['move']],
    ['noWater', '...', ['fly']],
    ['noLanding', '.~~', ['fly']],
    ['noKeyHere', 'k', ['pick_up', 'pick_up']],
    ['noGate', 'k.', ['pick_up', 'unlock']],
    ['noKeyHeld', 'kGG', ['pick_up', 'unlock', 'move', 'unlock']],
  ])('ends the program with %s on the row %s', (ending, row, commandNames) => {
    expect(performCommands([row], commandNames)).toMatchObject({ ending, lastLiteral: undefined });
  });

  it.each([
    ['path_ahead', 'False'],
    ['water_ahead', 'True'],
    ['path_left', 'False'],
    ['path_right', 'True'],
    ['read_sign', '7'],
    ['position', '(0, 0)'],
  ])('returns from %s the literal %s', (commandName, expected) => {
    expect(performCommands(['7~', '.#'], [commandName]).lastLiteral).toBe(expected);
  });

  it('keeps the goal when the program would move past it', () => {
    const { ending, steps } = performCommands(['...'], ['move', 'move'], { x: 1, y: 0 });

    expect([ending, steps.length]).toEqual(['goal', 1]);
  });

  it('ends an endless program at the step limit', () => {
    const commandNames = Array(MAX_ADVENTURE_STEP_COUNT + 1).fill('turn_left');

    expect(performCommands(['.'], commandNames).ending).toBe('stepLimit');
  });
});
