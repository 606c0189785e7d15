import { createScreenProgram, type Gl } from './program';
import { createTexture, uploadBitmap } from './texture';

const COPY_SHADER =
  'uniform sampler2D image; void main() { outputColor = texture(image, clipPosition * .5 + .5); }';

type DrawUpscaled = (maxPixelCount: number, drawFrame: () => void) => void;

/** The result draws into a framebuffer of at most `maxPixelCount` and stretches it over the view. */
export function createUpscaler(gl: Gl): DrawUpscaled {
  const image = createTexture(gl);
  const framebuffer = gl.createFramebuffer();
  const copyProgram = createScreenProgram(gl, COPY_SHADER, { image });
  let allocatedWidth = 0;

  return (maxPixelCount, drawFrame) => {
    const { drawingBufferWidth, drawingBufferHeight } = gl;
    const scale = Math.sqrt(maxPixelCount / (drawingBufferWidth * drawingBufferHeight));
    if (scale >= 1) {
      gl.viewport(0, 0, drawingBufferWidth, drawingBufferHeight);
      drawFrame();
      return;
    }
    const width = Math.ceil(drawingBufferWidth * scale);
    const height = Math.ceil(drawingBufferHeight * scale);
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    if (width !== allocatedWidth) {
      uploadBitmap(gl, image, { width, height, pixels: null });
      gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, image, 0);
      allocatedWidth = width;
    }
    gl.viewport(0, 0, width, height);
    drawFrame();
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.viewport(0, 0, drawingBufferWidth, drawingBufferHeight);
    copyProgram.drawVertices({});
  };
}
