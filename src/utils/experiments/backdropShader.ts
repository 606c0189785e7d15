import { NOISE_FUNCTIONS } from '../gl/noiseShader';

/** GLSL functions that every experiment's `shadeScene` can call. Lengths are in view units. */
export const BACKDROP_FUNCTIONS = `${NOISE_FUNCTIONS}
// Returns the signed distance from the edge of a rounded rectangle, negative inside it.
float measureBox(vec2 point, vec2 center, vec2 halfSize, float cornerRadius) {
  vec2 excess = abs(point - center) - halfSize + cornerRadius;
  return length(max(excess, 0.)) + min(max(excess.x, excess.y), 0.) - cornerRadius;
}

float getCoverage(float signedDistance) {
  return 1. - smoothstep(-.5, .5, signedDistance);
}

// Returns the distance from the nearest multiple of spacing.
float measureGrid(float position, float spacing) {
  return abs(fract(position / spacing + .5) - .5) * spacing;
}

float getGlow(vec2 point, vec2 center, float radius) {
  vec2 offset = (point - center) / radius;
  return exp(-dot(offset, offset));
}

// Covers everything below topY with a wooden bench.
vec3 shadeBench(vec2 point, float topY, vec3 color) {
  float depth = point.y - topY;
  if (depth < -.5) return color * (1. - .4 * exp(depth / 14.));
  float grain = .8 + .3 * sampleNoise(vec3(point / vec2(70, 1.6), 0));
  vec3 wood = mix(vec3(.3, .17, .1) * exp(-depth / 55.), vec3(.55, .35, .2), getCoverage(depth - 4.));
  return mix(color, wood * grain, getCoverage(-depth));
}
`;
