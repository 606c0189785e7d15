import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { DEFAULT_OWL_APPEARANCE } from '@tawny/domain/companion';
import sharp, { type Sharp } from 'sharp';

import { renderOwlSvg } from '../src/utils/owl/renderOwlSvg';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');
const ICON_SIZE_PX = 1024;
const CENTER_PX = ICON_SIZE_PX / 2;

/** Android's launcher masks keep only a central circle of 66 dp in a 108 dp layer. */
const SAFE_ZONE_RADIUS_PX = Math.floor((CENTER_PX * 66) / 108);

/** A grey level between the owl's dark parts (body, irises, beak) and its face and belly. */
const MONOCHROME_THRESHOLD = 188;

const OWL_SVG = renderOwlSvg({ ...DEFAULT_OWL_APPEARANCE, growthStage: 'adult' });

const BRAND_BACKGROUND = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="#FB923C"/><stop offset="1" stop-color="#EA580C"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#brand)"/>`;

/** The disc separates the tawny plumage from the orange background. */
function renderDisc(radiusPx: number): string {
  return `<circle cx="${CENTER_PX}" cy="${CENTER_PX}" r="${radiusPx}" fill="#FFF7ED"/>`;
}

function renderOwl({ scale, offsetYPx }: { scale: number; offsetYPx: number }): string {
  const marginPx = CENTER_PX * (1 - scale);
  return `<g transform="translate(${marginPx} ${marginPx + offsetYPx}) scale(${scale})">${OWL_SVG}</g>`;
}

function rasterizeElements(...elements: string[]): Sharp {
  const size = `width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join('')}</svg>`),
  );
}

/** Android tints a themed icon by its alpha channel, so the owl's light parts become transparent. */
async function createMonochromeIcon(owlElement: string): Promise<Sharp> {
  const alphaMask = await rasterizeElements(owlElement)
    .flatten({ background: '#FFFFFF' })
    .threshold(MONOCHROME_THRESHOLD)
    .negate()
    .toColourspace('b-w')
    .png()
    .toBuffer();
  return sharp({
    create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 3, background: '#FFFFFF' },
  }).joinChannel(alphaMask);
}

async function generateAppIcons(): Promise<void> {
  const adaptiveOwl = renderOwl({ scale: 0.55, offsetYPx: -40 });
  const imagesByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': rasterizeElements(
      BRAND_BACKGROUND,
      renderDisc(440),
      renderOwl({ scale: 1.2, offsetYPx: 70 }),
    ).removeAlpha(),
    'adaptive-icon.png': rasterizeElements(renderDisc(SAFE_ZONE_RADIUS_PX * 0.92), adaptiveOwl),
    'monochrome-icon.png': await createMonochromeIcon(adaptiveOwl),
    'splash-icon.png': rasterizeElements(renderOwl({ scale: 0.9, offsetYPx: -66 })),
  };

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateAppIcons();
