const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** As multiples of an object's size. */
const MIN_CENTER_DISTANCE = 0.7;
const DISTANCE_STEP = 0.05;
const ANGLE_COUNT = 12;
/** Two objects are at least this multiple of their mean size apart, which leaves room for a label. */
const MIN_SEPARATION = 1.3;

interface SizedObject {
  size: number;
  /** Surrounds the smaller objects instead of standing beside them. */
  isCentered: boolean;
}

type Arranged<Item> = Item & { x: number; y: number };

function findFreePosition(
  size: number,
  neighbours: Arranged<SizedObject>[],
): { x: number; y: number } {
  for (let attempt = 0; ; attempt += 1) {
    const angle = (neighbours.length + attempt) * GOLDEN_ANGLE;
    const distance =
      size * (MIN_CENTER_DISTANCE + DISTANCE_STEP * Math.floor(attempt / ANGLE_COUNT));
    const x = distance * Math.sin(angle);
    const y = distance * Math.cos(angle);
    if (
      neighbours.every(
        (other) =>
          Math.hypot(x - other.x, y - other.y) >= (MIN_SEPARATION * (size + other.size)) / 2,
      )
    ) {
      return { x, y };
    }
  }
}

/** Sorts by size and places each object as near to the centre as the smaller ones allow. */
export function arrangeObjects<Item extends SizedObject>(objects: Item[]): Arranged<Item>[] {
  const arranged: Arranged<Item>[] = [];
  for (const object of objects.toSorted((left, right) => left.size - right.size)) {
    const neighbours = arranged.filter(({ isCentered }) => !isCentered);
    const position = object.isCentered ? { x: 0, y: 0 } : findFreePosition(object.size, neighbours);
    arranged.push({ ...object, ...position });
  }
  return arranged;
}
