import type { WasmMediaEncoder } from 'wasm-media-encoders';

import { SAMPLE_RATE_HZ } from './synthesizeNote';

/** Constant, because the encoder writes no header from which a player could time a variable rate. */
const BIT_RATE_KBPS = 24;

/** Shared, because each new encoder compiles its WebAssembly again. `configure` resets its state. */
let encoderPromise: Promise<WasmMediaEncoder<'audio/mpeg'>> | undefined;

export async function encodeMp3(samples: Float32Array): Promise<Buffer> {
  // Most runs compile no audio, so the encoder is loaded on first use.
  encoderPromise ??= import('wasm-media-encoders').then(({ createMp3Encoder }) =>
    createMp3Encoder(),
  );
  const encoder = await encoderPromise;
  encoder.configure({
    channels: 1,
    sampleRate: SAMPLE_RATE_HZ,
    outputSampleRate: SAMPLE_RATE_HZ,
    bitrate: BIT_RATE_KBPS,
  });
  // The encoder reuses its output buffer, so the frames are copied before the next call.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}
