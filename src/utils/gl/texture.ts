import type { Gl } from './program';

export interface Bitmap {
  width: number;
  height: number;
  /** RGBA bytes. Null allocates the texture without content. */
  pixels: Uint8Array | null;
}

/** Creates and binds an empty texture with linear filtering. */
export function createTexture(gl: Gl, horizontalWrap: number = gl.CLAMP_TO_EDGE): WebGLTexture {
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, horizontalWrap);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  return texture;
}

export function uploadBitmap(
  gl: Gl,
  texture: WebGLTexture,
  { width, height, pixels }: Bitmap,
): void {
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
}
