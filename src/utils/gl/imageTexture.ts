import type { TextureImage } from '@tawny/domain/worlds';

import type { Gl } from './program';
import { createTexture } from './texture';

/** expo-gl reads an image from the file at `localUri`. */
type TextureSource = TexImageSource | { localUri: string };

declare global {
  interface WebGL2RenderingContextOverloads {
    texImage2D(
      target: GLenum,
      level: GLint,
      internalFormat: GLint,
      format: GLenum,
      type: GLenum,
      source: TextureSource,
    ): void;
  }
}

export type LoadTextureSource = (image: TextureImage) => Promise<TextureSource>;

/** The texture repeats horizontally, as a map of a sphere does. */
export function createImageTexture(gl: Gl, source: TextureSource): WebGLTexture {
  const texture = createTexture(gl, gl.REPEAT);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, source);
  return texture;
}
