// gl-matrix has types only for its root entry point, which would bundle all of its modules.
declare module 'gl-matrix/mat3' {
  import { mat3 } from 'gl-matrix';
  export = mat3;
}

declare module 'gl-matrix/quat' {
  import { quat } from 'gl-matrix';
  export = quat;
}

declare module 'gl-matrix/vec3' {
  import { vec3 } from 'gl-matrix';
  export = vec3;
}
