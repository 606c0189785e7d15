import type { TextureImage } from '@tawny/domain/worlds';
import type { Sharp } from 'sharp';

const ENCODER_OPTIONS = {
  png: { palette: true, colors: 64, dither: 0 },
  jpeg: { quality: 82 },
};

export async function encodeTexture(
  image: Sharp,
  format: TextureImage['format'],
): Promise<TextureImage> {
  const bytes = await image.toFormat(format, ENCODER_OPTIONS[format]).toBuffer();
  return { format, base64: bytes.toString('base64') };
}
