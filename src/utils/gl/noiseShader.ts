/** GLSL functions that return pseudorandom values from 0 to 1. */
export const NOISE_FUNCTIONS = `
float hashCell(vec3 cell) {
  uvec3 bits = uvec3(ivec3(cell) + 4096) * uvec3(73856093u, 19349663u, 83492791u);
  uint hash = bits.x ^ bits.y ^ bits.z;
  return float((hash ^ hash >> 15) * 2654435761u >> 8) / 16777216.;
}

float sampleNoise(vec3 position) {
  vec3 cell = floor(position), blend = smoothstep(0., 1., fract(position));
  float sum = 0.;
  for (int index = 0; index < 8; index++) {
    vec3 corner = vec3(index & 1, index >> 1 & 1, index >> 2);
    vec3 weight = mix(1. - blend, blend, corner);
    sum += hashCell(cell + corner) * weight.x * weight.y * weight.z;
  }
  return sum;
}
`;
