import { SCENE_HEIGHT, SCENE_WIDTH } from '@tawny/domain/hub';

import { drawHalo, rotateMarkup, type SpaceOptions, type SpaceSubject } from './spaceDrawing';
import {
  defineGlow,
  defineVerticalGradient,
  fillEllipse,
  fillPath,
  repeatShape,
  traceCircle,
  traceHills,
} from '../shapes';

function drawHorizon({ random }: SpaceOptions): string {
  const hills =
    fillPath(traceHills(random, 258, 50), '#12163A') +
    fillPath(traceHills(random, 282, 24), '#060919');
  return `<g transform="translate(${-SCENE_WIDTH / 2} ${-SCENE_HEIGHT / 2})">${hills}</g>`;
}

function drawComet({ random, color, accentColor }: SpaceOptions): string {
  const tails = repeatShape(4, (index) => {
    const width = 16 + index * 16;
    return (
      fillPath(
        `M-7 0Q-${width} -150 ${40 - width} -300h${2 * width + 30}Q${width} -110 7 0z`,
        'url(#dust)',
        0.3,
      ) + fillPath(`M-4 0L${-40 - index * 7} -330h${8 + index * 12}L4 0z`, 'url(#ions)', 0.35)
    );
  });
  return (
    defineVerticalGradient('dust', [
      [0, color, 0],
      [1, color, 1],
    ]) +
    defineVerticalGradient('ions', [
      [0, accentColor, 0],
      [1, accentColor, 1],
    ]) +
    `<g transform="translate(-96 56)">${rotateMarkup(random.drawInteger(52, 68), tails)}${drawHalo('coma', accentColor, 0.9, 52)}${drawHalo('head', '#fff', 1, 26)}${fillPath(traceCircle(0, 0, 7), '#fff')}</g>`
  );
}

function drawAurora(options: SpaceOptions): string {
  const { random, color, accentColor } = options;
  const phase = random.drawInteger(0, 60);
  const rays = repeatShape(44, (index) => {
    const height = random.drawInteger(110, 170);
    const bottom = Math.round(40 + 34 * Math.sin((index + phase) / 4));
    return `<path d="M${index * 17 - 450} ${bottom}q14 12 28 0v-${height}h-28z" fill="url(#ray)"/>`;
  });
  return (
    defineGlow('glow', color, 0.5) +
    fillEllipse('glow', [0, 50], 460, 150) +
    defineVerticalGradient('ray', [
      [0, accentColor, 0],
      [0.35, accentColor, 0.22],
      [0.8, color, 0.6],
      [1, color, 0],
    ]) +
    rays +
    drawHorizon(options)
  );
}

function drawMeteors(options: SpaceOptions): string {
  const { random, color } = options;
  const trails = repeatShape(10, (index) =>
    rotateMarkup(
      index * 13 - 32 + random.drawInteger(0, 8),
      fillPath(
        `M0 ${random.drawInteger(30, 130)}l2.5 ${random.drawInteger(80, 150)}a2.5 2.5 0 0 1-5 0z`,
        'url(#trail)',
      ),
    ),
  );
  return (
    defineVerticalGradient('trail', [
      [0, color, 0],
      [0.75, color, 0.8],
      [1, '#fff', 1],
    ]) + `<g transform="translate(80 -160)">${trails}</g>${drawHorizon(options)}`
  );
}

export const SKY_EVENT_SUBJECTS: Record<string, SpaceSubject> = {
  comet: { defaultColors: ['cream', 'cyan'], features: [], drawSubject: drawComet },
  aurora: { defaultColors: ['green', 'purple'], features: [], drawSubject: drawAurora },
  meteors: { defaultColors: ['cyan', 'white'], features: [], drawSubject: drawMeteors },
};
