import { EXPERIMENT_VIEW_SIZE } from '@tawny/domain/experiments';

import { BACKDROP_FUNCTIONS } from './backdropShader';
import { createDrawList } from './drawList';
import type { ExperimentFrame, Simulation } from './simulation';
import { createProgram, createScreenProgram, type Gl } from '../gl/program';
import { fitSquare } from '../worlds/fitSquare';
import type { Stage } from '../worlds/stage';

const PLAIN_SCENE_SHADER = 'vec3 shadeScene(vec2 point, vec3 color) { return color; }';

const BACKGROUND_SHADER = `
uniform vec4 transform;
void main() {
  vec2 point = (clipPosition - transform.zw) / transform.xy;
  vec3 color = mix(vec3(.09, .11, .22), vec3(.024, .035, .075), smoothstep(0., 300., length(point - 180.)));
  outputColor = vec4(shadeScene(point, color), 1);
}`;

const SHAPE_PROGRAM = {
  attributes: { position: 2, offset: 2, capsule: 3, color: 4 },
  vertexSource: `
uniform vec4 transform;
in vec2 position, offset; in vec3 capsule; in vec4 color;
out vec2 localPoint; out vec3 shape; out vec4 paint;
void main() {
  localPoint = offset; shape = capsule; paint = color;
  gl_Position = vec4(position * transform.xy + transform.zw, 0, 1);
}`,
  fragmentSource: `
in vec2 localPoint; in vec3 shape; in vec4 paint;
void main() {
  float edgeDistance = length(vec2(max(abs(localPoint.x) - shape.x, 0.), localPoint.y)) - shape.y;
  outputColor = vec4(paint.rgb, paint.a * (1. - smoothstep(-shape.z, shape.z, edgeDistance)));
}`,
};

const BALL_PROGRAM = {
  attributes: { position: 2, radius: 1, color: 4 },
  vertexSource: `
uniform vec4 transform; uniform float pixelsPerUnit;
in vec2 position; in float radius; in vec4 color;
out vec4 paint; out float diameter;
void main() {
  paint = color;
  diameter = 2. * radius * pixelsPerUnit + 1.;
  gl_PointSize = diameter;
  gl_Position = vec4(position * transform.xy + transform.zw, 0, 1);
}`,
  fragmentSource: `
in vec4 paint; in float diameter;
void main() {
  float shade = length(gl_PointCoord - .33);
  float coverage = clamp((.5 - length(gl_PointCoord - .5)) * diameter, 0., 1.);
  outputColor = vec4(paint.rgb * (1.1 - shade * shade) + .4 * exp(-40. * shade * shade), paint.a * coverage);
}`,
};

export function createExperimentRenderer(
  gl: Gl,
  stage: Stage,
  { shaderSource = PLAIN_SCENE_SHADER, getUniforms, drawApparatus }: Simulation,
): (frame: ExperimentFrame) => void {
  const background = createScreenProgram(gl, BACKDROP_FUNCTIONS + shaderSource + BACKGROUND_SHADER);
  const shapes = createProgram(gl, { ...SHAPE_PROGRAM, vertices: [], mode: gl.TRIANGLES });
  const balls = createProgram(gl, { ...BALL_PROGRAM, vertices: [], mode: gl.POINTS });
  const square = fitSquare(stage);
  const scale = square.width / EXPERIMENT_VIEW_SIZE;
  const transform = [
    (2 * scale) / stage.width,
    (-2 * scale) / stage.height,
    (2 * square.left) / stage.width - 1,
    1 - (2 * square.top) / stage.height,
  ];
  const pixelsPerUnit = (scale * gl.drawingBufferWidth) / stage.width;
  gl.enable(gl.BLEND);
  gl.blendFuncSeparate(gl.SRC_ALPHA, gl.ONE_MINUS_SRC_ALPHA, gl.ONE, gl.ONE);

  return (frame) => {
    const { settings, trial, progress } = frame;
    const drawList = createDrawList();
    drawApparatus(drawList, settings, trial !== undefined);
    trial?.drawFrame(drawList, progress);
    background.drawVertices({ ...getUniforms?.(frame), transform });
    shapes.setVertices(drawList.shapeVertices);
    shapes.drawVertices({ transform });
    balls.setVertices(drawList.ballVertices);
    balls.drawVertices({ transform, pixelsPerUnit });
  };
}
