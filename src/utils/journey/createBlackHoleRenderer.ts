import { BLACK_HOLE_SHADER, CAMERA_DISTANCE, RELATIVE_FOCAL_LENGTH } from './blackHoleShader';
import { createScreenProgram, type Gl } from '../gl/program';
import { getOrbitRotation, type OrbitCamera } from '../worlds/orbitCamera';
import { convertToMatrix } from '../worlds/rotation';
import type { Stage } from '../worlds/stage';

export interface BlackHoleState extends OrbitCamera {
  hasDisc: boolean;
  seconds: number;
}

export function createBlackHoleRenderer(gl: Gl, stage: Stage): (state: BlackHoleState) => void {
  const program = createScreenProgram(gl, BLACK_HOLE_SHADER);
  return (state) => {
    const focalLength = state.zoom * RELATIVE_FOCAL_LENGTH * Math.min(stage.width, stage.height);
    program.drawVertices({
      cameraToWorld: convertToMatrix(getOrbitRotation(state)),
      cameraDistance: CAMERA_DISTANCE,
      halfSize: [stage.width / 2 / focalLength, stage.height / 2 / focalLength],
      hasDisc: Number(state.hasDisc),
      seconds: state.seconds,
    });
  };
}
