import { RADIANS_PER_DEGREE } from '@tawny/domain/math';
import { type Vector } from '@tawny/domain/sky';
import type { ReadonlyQuat } from 'gl-matrix';
import * as mat3 from 'gl-matrix/mat3';
import * as quat from 'gl-matrix/quat';
import * as vec3 from 'gl-matrix/vec3';

export type Rotation = ReadonlyQuat;

const ROTATE_BY_AXIS = { x: quat.rotateX, y: quat.rotateY, z: quat.rotateZ };

/** Returns the product of the rotations, in the order in which their matrices would be written. */
export function composeRotation(...steps: [axis: 'x' | 'y' | 'z', degrees: number][]): Rotation {
  const rotation = quat.create();
  for (const [axis, degrees] of steps) {
    ROTATE_BY_AXIS[axis](rotation, rotation, degrees * RADIANS_PER_DEGREE);
  }
  return rotation;
}

export function multiplyRotations(left: Rotation, right: Rotation): Rotation {
  return quat.multiply(quat.create(), left, right);
}

export function invertRotation(rotation: Rotation): Rotation {
  return quat.conjugate(quat.create(), rotation);
}

export function rotateVector(vector: Vector, rotation: Rotation): Vector {
  const result: Vector = [0, 0, 0];
  vec3.transformQuat(result, vector, rotation);
  return result;
}

export function convertToMatrix(rotation: Rotation): ArrayLike<number> {
  return mat3.fromQuat(mat3.create(), rotation);
}
