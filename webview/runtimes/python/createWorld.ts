import {
  type Cell,
  type CommandName,
  getSignNumber,
  isSameCell,
  type LevelMap,
  MAX_ADVENTURE_STEP_COUNT,
  TILES,
  type Trace,
  type TraceEnding,
  type TraceStep,
} from '@tawny/domain/studio';

const ENDING_BY_OBSTACLE: Record<string, TraceEnding> = {
  [TILES.tree]: 'treeAhead',
  [TILES.water]: 'waterAhead',
  [TILES.gate]: 'gateAhead',
};

interface Effect extends Partial<Pick<TraceStep, 'pose' | 'clearedCell' | 'returnValue'>> {
  failure?: TraceEnding;
}

interface World {
  trace: Trace;
  /** Returns the command's value as a Python literal, or undefined when the program must end. */
  performCommand(commandName: CommandName, line: number): string | undefined;
}

function createBooleanEffect(value: boolean): Effect {
  return { returnValue: value ? 'True' : 'False' };
}

/** The rules of the code adventure. The app replays the resulting trace. */
export function createWorld({ grid, start, goal }: LevelMap): World {
  const trace: Trace = { steps: [] };
  const clearedCells: Cell[] = [];
  let pose = start;

  function getCell(distance: number, quarterTurnCount = 0): Cell {
    const angle = ((pose.heading + quarterTurnCount) * Math.PI) / 2;
    return {
      x: pose.x + distance * Math.round(Math.sin(angle)),
      y: pose.y - distance * Math.round(Math.cos(angle)),
    };
  }

  function getTile(cell: Cell): string {
    const isCleared = clearedCells.some((clearedCell) => isSameCell(clearedCell, cell));
    return isCleared ? TILES.path : (grid[cell.y]?.[cell.x] ?? TILES.tree);
  }

  function isWalkable(cell: Cell): boolean {
    return !(getTile(cell) in ENDING_BY_OBSTACLE);
  }

  function countClearedCells(tile: string): number {
    return clearedCells.filter(({ x, y }) => grid[y]?.[x] === tile).length;
  }

  const commands: Record<CommandName, () => Effect> = {
    move() {
      const failure = ENDING_BY_OBSTACLE[getTile(getCell(1))];
      return failure ? { failure } : { pose: { ...pose, ...getCell(1) } };
    },
    turn_left: () => ({ pose: { ...pose, heading: pose.heading - 1 } }),
    turn_right: () => ({ pose: { ...pose, heading: pose.heading + 1 } }),
    fly() {
      if (getTile(getCell(1)) !== TILES.water) return { failure: 'noWater' };
      if (!isWalkable(getCell(2))) return { failure: 'noLanding' };
      return { pose: { ...pose, ...getCell(2) } };
    },
    pick_up: () =>
      getTile(pose) === TILES.key ? { clearedCell: getCell(0) } : { failure: 'noKeyHere' },
    unlock() {
      if (getTile(getCell(1)) !== TILES.gate) return { failure: 'noGate' };
      if (countClearedCells(TILES.key) === countClearedCells(TILES.gate))
        return { failure: 'noKeyHeld' };
      return { clearedCell: getCell(1) };
    },
    path_ahead: () => createBooleanEffect(isWalkable(getCell(1))),
    path_left: () => createBooleanEffect(isWalkable(getCell(1, -1))),
    path_right: () => createBooleanEffect(isWalkable(getCell(1, 1))),
    water_ahead: () => createBooleanEffect(getTile(getCell(1)) === TILES.water),
    gate_ahead: () => createBooleanEffect(getTile(getCell(1)) === TILES.gate),
    on_key: () => createBooleanEffect(getTile(pose) === TILES.key),
    at_nest: () => createBooleanEffect(isSameCell(pose, goal)),
    read_sign: () => ({ returnValue: String(getSignNumber(getTile(pose))) }),
    position: () => ({ returnValue: `(${pose.x}, ${pose.y})` }),
  };

  function performCommand(commandName: CommandName, line: number): string | undefined {
    if (trace.steps.length >= MAX_ADVENTURE_STEP_COUNT) {
      trace.ending ??= 'stepLimit';
    }
    if (trace.ending) {
      // `while not at_nest()` ends normally, so that the code after the loop still runs.
      return trace.ending === 'goal' && commandName === 'at_nest' ? 'True' : undefined;
    }
    const { failure, ...effect } = commands[commandName]();
    pose = effect.pose ?? pose;
    if (effect.clearedCell) clearedCells.push(effect.clearedCell);
    trace.steps.push({ ...effect, line, commandName, pose });
    trace.ending = isSameCell(pose, goal) ? 'goal' : failure;
    return failure ? undefined : (effect.returnValue ?? 'None');
  }

  return { trace, performCommand };
}
