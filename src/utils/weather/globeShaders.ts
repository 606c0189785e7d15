import { NOISE_FUNCTIONS } from '../gl/noiseShader';

const GLOBE_FUNCTIONS = `${NOISE_FUNCTIONS}
uniform mat3 cameraToGlobe;
uniform vec2 halfSize;
uniform sampler2D layerMap, ramp;

vec2 getMapPosition(vec3 normal) {
  return vec2(atan(normal.x, normal.z) / 6.28319 + .5, acos(clamp(normal.y, -1., 1.)) / 3.14159);
}

vec3 getRampColor(float level) {
  return texture(ramp, vec2(.1 + .8 * level, .5)).rgb;
}
`;

/** `layerWeights` is 1 for the selected one of cloud, temperature, rain and wind. */
export const GLOBE_SHADER = `${GLOBE_FUNCTIONS}
uniform sampler2D dayMap, nightMap;
uniform vec3 sun, marker;
uniform vec4 layerWeights;
uniform float radius;

// Averaging four samples rounds off the corners of the grid's cells.
vec4 sampleLayer(vec2 mapPosition) {
  vec3 shift = vec3(.3, .3, -.3) / vec3(textureSize(layerMap, 0).xyy);
  return .25 * (texture(layerMap, mapPosition + shift.xy) + texture(layerMap, mapPosition - shift.xy)
    + texture(layerMap, mapPosition + shift.xz) + texture(layerMap, mapPosition - shift.xz));
}

float sampleCloudTexture(vec3 normal) {
  vec3 position = normal * vec3(11, 17, 11) + 2. * sampleNoise(normal * 6.);
  return .5 * sampleNoise(position) + .3 * sampleNoise(2.6 * position) + .2 * sampleNoise(7. * position);
}

vec3 drawSurface(vec3 normal) {
  vec2 mapPosition = getMapPosition(normal);
  vec4 layer = sampleLayer(mapPosition);
  vec3 color = pow(texture(dayMap, mapPosition).rgb, vec3(.72));
  float detail = layerWeights.x > 0. ? sampleCloudTexture(normal) - .5 : 0.;
  float cloud = smoothstep(.3, 1.15, layer.r + 1.3 * detail * min(4. * layer.r, 1.));
  float land = smoothstep(-.05, -.01, color.g - color.b);
  vec3 tint = getRampColor(layer.r) * mix(.7, 1.05, land);
  vec4 opacities = layer.a * layerWeights * vec4(.92 * cloud, .88, .9 * smoothstep(.04, .24, layer.r), .55);
  color = mix(color, vec3(1), opacities.x);
  color = mix(color, tint, opacities.y);
  color = mix(color, getRampColor(layer.r), opacities.z);
  color = mix(color, vec3(.02, .05, .14), opacities.w);
  float daylight = smoothstep(-.1, .08, dot(normal, sun));
  vec3 lights = vec3(1, .75, .4) * smoothstep(.2, .8, texture(nightMap, mapPosition).r);
  vec3 night = color * mix(vec3(.17, .22, .36), vec3(.55, .56, .64), opacities.y + opacities.z);
  color = mix(night + lights * (1. - .6 * opacities.x), color, daylight);
  float ring = clamp(2. - abs(distance(normal, marker) * radius - 9.), 0., 1.);
  return mix(color, vec3(.98, .45, .09), ring);
}

void main() {
  vec2 point = clipPosition * halfSize;
  float height = length(point) - 1.;
  float depth = sqrt(max(1. - dot(point, point), 0.));
  vec3 normal = cameraToGlobe * normalize(vec3(point, depth));
  vec3 air = vec3(.25, .52, 1) * (.25 + .6 * smoothstep(-.3, .4, dot(normal, sun)));
  vec3 color = vec3(.024, .035, .075) + air * (.7 * exp(-40. * abs(height)) + .2 * exp(-8. * abs(height)));
  if (height < 0.) {
    color = mix(color, drawSurface(normal) + .7 * air * pow(1. - depth, 3.), min(-height * radius, 1.));
  }
  outputColor = vec4(color, 1);
}`;

/** Each vertex is one dot of a streak, which starts at a random position and follows the wind. */
export const WIND_SHADERS = {
  attributes: { streakIndex: 1, headFraction: 1 },
  vertexSource: `${GLOBE_FUNCTIONS}
uniform float seconds, pixelRatio;
in float streakIndex;
in float headFraction;
out vec3 tint;

void main() {
  float age = seconds / 4. + hashCell(vec3(streakIndex, 0, 0));
  float y = 2. * hashCell(vec3(streakIndex, floor(age), 1)) - 1.;
  float longitude = 6.28319 * hashCell(vec3(7, streakIndex, floor(age)));
  vec3 normal = vec3(sin(longitude), 0, cos(longitude)) * sqrt(1. - y * y) + vec3(0, y, 0);
  vec4 wind;
  for (int stepIndex = 0; stepIndex < 4; stepIndex++) {
    wind = texture(layerMap, getMapPosition(normal));
    vec3 east = normalize(vec3(normal.z, 0, -normal.x));
    vec3 velocity = (wind.g - .5) * east + (wind.b - .5) * cross(normal, east);
    normal = normalize(normal + velocity * (.26 * fract(age) + .1 * headFraction));
  }
  vec3 view = normal * cameraToGlobe;
  tint = getRampColor(wind.r) * wind.a * headFraction * sin(3.14159 * fract(age)) * smoothstep(0., .4, view.z);
  gl_PointSize = 2.4 * pixelRatio;
  gl_Position = vec4(view.xy / halfSize, 0, 1);
}`,
  fragmentSource: `
in vec3 tint;
void main() { outputColor = vec4(tint * max(1. - length(2. * gl_PointCoord - 1.), 0.), 0); }`,
};
