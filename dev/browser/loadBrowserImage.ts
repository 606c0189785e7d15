import type { LoadTextureSource } from '../../src/utils/gl/imageTexture';

export const loadBrowserImage: LoadTextureSource = async ({ format, base64 }) => {
  const image = new Image();
  image.src = `data:image/${format};base64,${base64}`;
  await image.decode();
  return image;
};
