/** The stereographic projection between equatorial directions and points from the stage's centre. */
const PROJECTION = `
uniform mat3 cameraToEquatorial;
uniform vec2 halfSize;
uniform float focalLength;
uniform vec3 zenith, sun;

vec2 projectDirection(vec3 direction) {
  vec3 view = direction * cameraToEquatorial;
  return 2. * focalLength * view.xy / max(1. - view.z, 1e-4);
}

vec3 unprojectPoint(vec2 point) {
  vec2 plane = point / (2. * focalLength);
  return cameraToEquatorial * normalize(vec3(2. * plane, dot(plane, plane) - 1.));
}

// The depth clips whatever is almost directly behind the camera.
vec4 getClipPosition(vec3 direction, vec2 offset) {
  float depth = 2. * max((direction * cameraToEquatorial).z - .3, 0.);
  return vec4((projectDirection(direction) + offset) / halfSize, depth, 1);
}
`;

export const BACKGROUND_SHADER = `${PROJECTION}
uniform sampler2D milkyWay;

void main() {
  vec3 direction = unprojectPoint(clipPosition * halfSize);
  float haze = exp(-3. * abs(dot(direction, zenith)));
  float sunHeight = dot(sun, zenith);
  float daylight = smoothstep(-.25, .1, sunHeight);
  float sunDistance = distance(direction, sun);
  vec3 color = mix(
    mix(vec3(.018, .026, .08), vec3(.085, .125, .28), haze),
    mix(vec3(.04, .13, .34), vec3(.15, .3, .5), haze), daylight);
  color += vec3(.75, .3, .06) * haze * haze * exp(-30. * sunHeight * sunHeight - 1.2 * sunDistance);
  vec2 mapPosition = vec2(atan(direction.y, direction.x) / 6.28319 + .5, acos(direction.z) / 3.14159);
  color += vec3(.3, .3, .4) * texture(milkyWay, mapPosition).r * (1. - .8 * daylight);
  color += vec3(1, .8, .45) * (exp(-12. * sunDistance) + 1. - smoothstep(.03, .034, sunDistance));
  outputColor = vec4(color, 1);
}`;

export const LINE_SHADERS = {
  attributes: { direction: 3, otherEnd: 3, side: 1 },
  vertexSource: `${PROJECTION}
in vec3 direction;
in vec3 otherEnd;
in float side;
out float edge;

void main() {
  vec2 along = normalize(projectDirection(otherEnd) - projectDirection(direction));
  edge = side * sign(dot(otherEnd - direction, vec3(1)));
  gl_Position = getClipPosition(direction, side * vec2(-along.y, along.x));
}`,
  fragmentSource: `
in float edge;
void main() { outputColor = vec4(vec3(.19, .3, .39) * (1. - abs(edge)), 0); }`,
};

export const STAR_SHADERS = {
  attributes: { direction: 3, magnitude: 1, colorIndex: 1 },
  vertexSource: `${PROJECTION}
uniform float pixelRatio;
in vec3 direction;
in float magnitude;
in float colorIndex;
out vec3 tint;

void main() {
  float brightness = 6.3 - max(magnitude, -2.) + .55 * log2(focalLength / 400.);
  tint = mix(vec3(.62, .76, 1), vec3(1, .98, .94), smoothstep(-.25, .5, colorIndex));
  tint = mix(tint, vec3(1, .62, .36), smoothstep(.5, 1.7, colorIndex)) * clamp(.3 + .24 * brightness, 0., 1.);
  gl_PointSize = pixelRatio * (5.5 + .68 * brightness * brightness);
  gl_Position = getClipPosition(direction, vec2(0));
}`,
  fragmentSource: `
in vec3 tint;

void main() {
  float radius = length(2. * gl_PointCoord - 1.);
  float halo = .5 * pow(max(1. - radius, 0.), 2.5);
  outputColor = vec4(tint * (2. * exp(-radius * radius * 28.) + halo), 0);
}`,
};

/** Draws the Moon, the translucent ground, and the selection's ring or guiding arrow. */
export const FOREGROUND_SHADER = `${PROJECTION}
uniform vec3 moon, selection;
const float MOON_RADIUS = .036;

vec4 drawMoon(vec3 direction) {
  vec3 offset = (direction - moon) / MOON_RADIUS;
  float radius = length(offset);
  vec3 normal = offset - moon * sqrt(max(1. - radius * radius, 0.));
  float light = smoothstep(-.05, .15, dot(normal, sun));
  float disc = clamp((1. - radius) * MOON_RADIUS * focalLength, 0., 1.);
  vec3 halo = vec3(.22, .22, .2) * exp(-.7 * radius) * (1. - dot(moon, sun));
  return mix(vec4(halo, 0), vec4(mix(vec3(.12, .15, .25), vec3(.98, .96, .88), light), 1), disc);
}

float drawMarker(vec2 point) {
  vec2 target = projectDirection(selection);
  float ringRadius = selection == moon || selection == sun ? MOON_RADIUS * focalLength + 28. : 19.;
  float ring = 1.8 - abs(distance(point, target) - ringRadius);
  // The ring is open at the bottom, where it would cross the object's label.
  ring = min(ring, point.y - target.y + .45 * ringRadius);
  float arrowRadius = .7 * min(halfSize.x, halfSize.y);
  vec2 heading = normalize(target + 1e-3);
  float behindTip = arrowRadius - dot(point, heading);
  float across = abs(point.x * heading.y - point.y * heading.x);
  float arrow = min(.5 * behindTip - across, 20. + .6 * across - behindTip);
  bool isFar = length(target) > arrowRadius + 50.;
  return clamp(isFar ? max(ring, arrow) : ring, 0., 1.) * length(selection);
}

void main() {
  vec2 point = clipPosition * halfSize;
  vec3 direction = unprojectPoint(point);
  float depth = -dot(direction, zenith);
  vec4 ground = vec4(vec3(.018, .03, .045) + vec3(.01, .025, .03) * exp(-8. * abs(depth)), 1);
  outputColor = mix(drawMoon(direction), ground, .84 * clamp(depth * focalLength, 0., 1.));
  outputColor = mix(outputColor, vec4(.98, .57, .24, 1), drawMarker(point));
}`;

export const LABEL_SHADERS = {
  attributes: { direction: 3, offset: 2, atlasPosition: 2, minFocalLength: 1 },
  vertexSource: `${PROJECTION}
uniform float labelScale;
in vec3 direction;
in vec2 offset;
in vec2 atlasPosition;
in float minFocalLength;
out vec2 texturePosition;
out float opacity;

void main() {
  texturePosition = atlasPosition;
  // A larger label clears its neighbours only at a proportionally higher zoom.
  opacity = clamp((focalLength / labelScale - minFocalLength) / 20., 0., 1.);
  // The ground hides the labels below the horizon.
  opacity *= step(-.01, dot(direction, zenith));
  gl_Position = getClipPosition(direction, labelScale * offset);
}`,
  fragmentSource: `
uniform sampler2D labelAtlas;
in vec2 texturePosition;
in float opacity;
void main() { outputColor = vec4(texture(labelAtlas, texturePosition, -.6).rgb * opacity, 0); }`,
};
