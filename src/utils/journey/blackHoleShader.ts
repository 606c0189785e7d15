import { NOISE_FUNCTIONS } from '../gl/noiseShader';

/** In Schwarzschild radii. */
export const CAMERA_DISTANCE = 24;
/** The pinhole camera's focal length, as a multiple of the stage's shorter side. */
export const RELATIVE_FOCAL_LENGTH = 1.25;

/**
 * Lengths are in Schwarzschild radii. A ray stays in one plane, where u = 1/r obeys
 * d²u/dφ² = 1.5u² − u. The integrator is leapfrog.
 */
export const BLACK_HOLE_SHADER = `${NOISE_FUNCTIONS}
uniform mat3 cameraToWorld;
uniform vec2 halfSize;
uniform float cameraDistance, hasDisc, seconds;
const float PI = 3.14159265, ANGLE_STEP = .04, INNER_RADIUS = 3., OUTER_RADIUS = 10.;

vec3 sampleSky(vec3 direction) {
  vec3 cell = floor(direction * 70.);
  float star = pow(hashCell(cell), 22.) * (1. - smoothstep(0., .34, distance(direction * 70., cell + .5)));
  float latitude = dot(direction, vec3(.55, .83, .1));
  float band = exp(-16. * latitude * latitude) * (sampleNoise(direction * 7.) + .5 * sampleNoise(direction * 21.));
  return vec3(.024, .035, .075) + vec3(.14, .13, .24) * band + 2.5 * star * mix(vec3(.6, .75, 1), vec3(1, .85, .7), hashCell(-cell));
}

// The gas shears without limit, so two patterns fade in turn and restart while invisible.
float sampleGas(float radius, float azimuth, float angularSpeed) {
  float density = 0.;
  for (float layer = 0.; layer < 1.; layer += .5) {
    float phase = fract(seconds / 12. + layer);
    float angle = azimuth - 70. * angularSpeed * phase;
    vec3 position = vec3(2.2 * cos(angle), 2.2 * sin(angle), 3.2 * radius + 40. * layer);
    density += (.65 * sampleNoise(position) + .35 * sampleNoise(2.7 * position)) * (1. - abs(2. * phase - 1.));
  }
  return density;
}

// Returns premultiplied colour. The frequency ratio combines the Doppler and gravitational shifts.
vec4 sampleDisc(vec3 position, float angularMomentum) {
  float radius = length(position);
  float opacity = smoothstep(INNER_RADIUS, INNER_RADIUS + .3, radius) * (1. - smoothstep(6., OUTER_RADIUS, radius));
  if (opacity * hasDisc <= 0.) return vec4(0);
  float angularSpeed = sqrt(.5 / pow(radius, 3.));
  float frequencyRatio = sqrt(1. - 1.5 / radius) / (1. - angularSpeed * angularMomentum);
  float gas = sampleGas(radius, atan(position.x, position.z), angularSpeed);
  float intensity = pow(frequencyRatio, 4.) * pow(INNER_RADIUS / radius, 2.) * (1.2 + 12. * gas * gas);
  return vec4(1. - exp(-intensity * vec3(3, 1.15, .42)), 1) * opacity;
}

void main() {
  vec2 offset = clipPosition * halfSize + 1e-6;
  vec3 radial = cameraToWorld[2], tangent = cameraToWorld * vec3(normalize(offset), 0);
  float u = 1. / cameraDistance;
  // The square root converts the angle seen by a static observer to Schwarzschild coordinates.
  float slope = u * sqrt(1. - u) / length(offset);
  float impactParameter = inversesqrt(slope * slope + u * u * (1. - u));
  float angularMomentum = -impactParameter * cross(radial, tangent).y;
  float firstCrossing = mod(atan(-radial.y, tangent.y), PI);
  vec3 crossingRadii = vec3(0);
  int crossingCount = 0;
  float angle = 0.;
  while (angle < 4. * PI && u > 0. && u < 1.) {
    slope += .5 * ANGLE_STEP * (1.5 * u * u - u);
    u += ANGLE_STEP * slope;
    angle += ANGLE_STEP;
    float overshoot = angle - firstCrossing - PI * float(crossingCount);
    if (overshoot >= 0. && crossingCount < 3) crossingRadii[crossingCount++] = 1. / max(u - overshoot * slope, 1e-3);
    slope += .5 * ANGLE_STEP * (1.5 * u * u - u);
  }
  float escapeAngle = angle - u / slope;
  vec3 color = u <= 0. ? sampleSky(cos(escapeAngle) * radial + sin(escapeAngle) * tangent) : vec3(0);
  for (int index = 2; index >= 0; index--) {
    float crossing = firstCrossing + PI * float(index);
    vec4 disc = sampleDisc(crossingRadii[index] * (cos(crossing) * radial + sin(crossing) * tangent), angularMomentum);
    color = disc.rgb + (1. - disc.a) * color;
  }
  outputColor = vec4(color, 1);
}`;
