import { createElement, FONT_FAMILIES, serializeNode } from '@tawny/domain/figures';
import {
  COMPASS_POINTS,
  type SkyImagesPack,
  type SkyLabel,
  type SkyPack,
  type Vector,
} from '@tawny/domain/sky';
import { geoEquirectangular, geoPath } from 'd3-geo';
import type { MultiPolygon } from 'geojson';
import sharp, { type Sharp } from 'sharp';

import { readFeatures } from './celestialData';
import { encodeTexture } from '../artwork/encodeTexture';

/** At 3 pixels a point the atlas is under 2,048 pixels wide, which every OpenGL ES 3 device accepts. */
const ATLAS_WIDTH = 680;
const ATLAS_SCALE = 3;
const LABEL_HEIGHT = 20;
/** Two labels can overlap when they are nearer than this fraction of their summed widths. */
const OVERLAP_FRACTION = 0.4;
const MAX_LABELED_MAGNITUDE = 2.5;

const LABEL_STYLES = {
  compass: {
    fontSize: 15,
    spacing: 1,
    fill: '#FB923C',
    family: FONT_FAMILIES.bold,
    minFocalLength: 0,
  },
  body: {
    fontSize: 13,
    spacing: 0,
    fill: '#FDE3B8',
    family: FONT_FAMILIES.bold,
    minFocalLength: 0,
  },
  majorStar: {
    fontSize: 12,
    spacing: 0,
    fill: '#C3CBDD',
    family: FONT_FAMILIES.regular,
    minFocalLength: 0,
  },
  constellation: {
    fontSize: 11,
    spacing: 2,
    fill: '#86BFE6',
    family: FONT_FAMILIES.regular,
    minFocalLength: 280,
  },
  minorStar: {
    fontSize: 12,
    spacing: 0,
    fill: '#9AA4BA',
    family: FONT_FAMILIES.regular,
    minFocalLength: 650,
  },
};

type LabelStyle = (typeof LABEL_STYLES)[keyof typeof LABEL_STYLES];
type StyledLabel = Pick<SkyLabel, 'name' | 'direction'> & { style: LabelStyle };

/** In order of priority. */
function listLabels({ stars, constellations, bodies }: SkyPack): StyledLabel[] {
  const applyStyle = (objects: Omit<StyledLabel, 'style'>[], style: LabelStyle): StyledLabel[] =>
    objects.map(({ name, direction }) => ({ name, direction, style }));
  const minorStars = stars.filter(
    ({ fact, magnitude }) => !fact && magnitude <= MAX_LABELED_MAGNITUDE,
  );
  return [
    ...applyStyle(
      COMPASS_POINTS.map((name) => ({ name })),
      LABEL_STYLES.compass,
    ),
    ...applyStyle(bodies, LABEL_STYLES.body),
    ...applyStyle(
      stars.filter(({ fact }) => fact),
      LABEL_STYLES.majorStar,
    ),
    ...applyStyle(constellations, LABEL_STYLES.constellation),
    ...applyStyle(minorStars, LABEL_STYLES.minorStar),
  ];
}

function measureSeparation(first: Vector | undefined, second: Vector | undefined): number {
  return first && second
    ? Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2])
    : Infinity;
}

function estimateWidth({ name, style: { fontSize, spacing } }: StyledLabel): number {
  return Math.ceil(name.length * (0.68 * fontSize + spacing) + fontSize);
}

function layOutLabels(labels: StyledLabel[]): (StyledLabel & SkyLabel)[] {
  let nextX = 0;
  let y = 0;
  return labels.map((label, index) => {
    const width = estimateWidth(label);
    if (nextX + width > ATLAS_WIDTH) {
      nextX = 0;
      y += LABEL_HEIGHT;
    }
    const x = nextX;
    nextX += width;
    const clearFocalLengths = labels
      .slice(0, index)
      .map(
        (other) =>
          (OVERLAP_FRACTION * (width + estimateWidth(other))) /
          measureSeparation(other.direction, label.direction),
      );
    const minFocalLength = Math.round(Math.max(label.style.minFocalLength, ...clearFocalLengths));
    return { ...label, x, y, width, height: LABEL_HEIGHT, minFocalLength };
  });
}

function drawLabel({ name, x, y, width, style }: StyledLabel & SkyLabel): string {
  const attributes = {
    x: x + width / 2,
    y: y + 0.72 * LABEL_HEIGHT,
    fill: style.fill,
    'text-anchor': 'middle',
    'font-family': style.family,
    'font-size': style.fontSize,
    'letter-spacing': style.spacing,
  };
  const text = style === LABEL_STYLES.constellation ? name.toUpperCase() : name;
  return serializeNode(createElement('text', attributes, [text]));
}

async function renderOnBlack(
  markup: string,
  [width, height]: [number, number],
  scale: number,
): Promise<Sharp> {
  const { rasterizeSvg } = await import('../../figures/rasterize');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><rect width="100%" height="100%"/>${markup}</svg>`;
  return sharp(await rasterizeSvg(svg, scale));
}

async function renderMilkyWay(): Promise<Sharp> {
  const size: [number, number] = [1024, 512];
  const formatPath = geoPath(geoEquirectangular().fitSize(size, { type: 'Sphere' }));
  const contours = readFeatures<MultiPolygon>('mw').map(
    ({ geometry }) =>
      `<path d="${formatPath(geometry)}" fill="#fff" fill-rule="evenodd" opacity=".22"/>`,
  );
  return (await renderOnBlack(contours.join(''), size, 1)).blur(5).grayscale();
}

export async function renderSkyImages(sky: SkyPack): Promise<SkyImagesPack> {
  const labels = layOutLabels(listLabels(sky));
  const atlasSize: [number, number] = [ATLAS_WIDTH, (labels.at(-1)?.y ?? 0) + LABEL_HEIGHT];
  const atlas = await renderOnBlack(labels.map(drawLabel).join(''), atlasSize, ATLAS_SCALE);
  return {
    labels,
    atlasSize,
    labelAtlas: await encodeTexture(atlas, 'png'),
    milkyWay: await encodeTexture(await renderMilkyWay(), 'jpeg'),
  };
}
