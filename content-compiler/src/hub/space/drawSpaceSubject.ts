import { SCENE_HEIGHT, SCENE_WIDTH } from '@tawny/domain/hub';
import type { Random } from '@tawny/domain/random';

import { DEEP_SKY_SUBJECTS } from './deepSky';
import { PLANET_SUBJECTS } from './planets';
import { SKY_EVENT_SUBJECTS } from './skyEvents';
import { STAR_SUBJECTS } from './stars';
import { SourceError } from '../../sources/SourceError';

export const SPACE_SUBJECTS = new Map(
  Object.entries({
    ...PLANET_SUBJECTS,
    ...STAR_SUBJECTS,
    ...DEEP_SKY_SUBJECTS,
    ...SKY_EVENT_SUBJECTS,
  }),
);

const COLORS = new Map(
  Object.entries({
    white: '#E8F0FF',
    silver: '#D5D8E0',
    grey: '#8D929F',
    cream: '#F3E3BF',
    gold: '#EBC477',
    yellow: '#FCD34D',
    orange: '#FB923C',
    red: '#EF5340',
    rust: '#CF6A3C',
    brown: '#93562F',
    pink: '#F264A8',
    purple: '#A070F5',
    blue: '#4C8DF6',
    cyan: '#7FDDF0',
    green: '#45D68E',
  }),
);
const MAX_COLOR_COUNT = 2;

/** `words` is a subject, then its colours and features in any order. Throws a `SourceError`. */
export function drawSpaceSubject([name = '', ...modifiers]: string[], random: Random): string {
  const subject = SPACE_SUBJECTS.get(name);
  if (!subject) {
    throw new SourceError(
      `expected one of ${[...SPACE_SUBJECTS.keys()].join(', ')} first, received "${name}"`,
    );
  }
  const getColor = (colorName: string): string => {
    const color = COLORS.get(colorName);
    if (!color) {
      throw new SourceError(
        `expected one of ${[...subject.features, ...COLORS.keys()].join(', ')}, received "${colorName}"`,
      );
    }
    return color;
  };
  const colors = modifiers.filter((word) => !subject.features.includes(word)).map(getColor);
  if (colors.length > MAX_COLOR_COUNT) {
    throw new SourceError(`expected at most ${MAX_COLOR_COUNT} colours, received ${colors.length}`);
  }
  const [
    color = getColor(subject.defaultColors[0]),
    accentColor = getColor(subject.defaultColors[1]),
  ] = colors;
  const markup = subject.drawSubject({ random, color, accentColor, features: new Set(modifiers) });
  return `<g transform="translate(${SCENE_WIDTH / 2} ${SCENE_HEIGHT / 2})">${markup}</g>`;
}
