export type Gl = WebGL2RenderingContext;

/** A number is a `float`; a list of 2, 3, 4 or 9 numbers is a `vec2`, `vec3`, `vec4` or `mat3`. */
export type Uniforms = Record<string, number | ArrayLike<number>>;

interface ProgramOptions {
  /** GLSL ES 3.00 without the version and precision lines. */
  vertexSource: string;
  /** As `vertexSource`. It writes to `outputColor`. */
  fragmentSource: string;
  /** Component counts by attribute name, in the order in which a vertex holds them. */
  attributes: Record<string, number>;
  vertices: number[];
  /** The primitive type, such as `gl.TRIANGLES`. */
  mode: number;
  /** By sampler name. */
  textures?: Record<string, WebGLTexture>;
}

interface Program {
  setVertices(vertices: number[]): void;
  drawVertices(uniforms: Uniforms): void;
}

const SHADER_HEADER = '#version 300 es\nprecision highp float;\nprecision highp int;\n';

function linkProgram(gl: Gl, { vertexSource, fragmentSource }: ProgramOptions): WebGLProgram {
  const program = gl.createProgram();
  const attachShader = (type: number, source: string): void => {
    const shader = gl.createShader(type);
    if (!shader) {
      throw new Error(`createShader returned null for type ${type}`);
    }
    gl.shaderSource(shader, SHADER_HEADER + source);
    gl.compileShader(shader);
    if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) {
      throw new Error(`shader compilation failed: ${gl.getShaderInfoLog(shader)}`);
    }
    gl.attachShader(program, shader);
  };
  attachShader(gl.VERTEX_SHADER, vertexSource);
  attachShader(gl.FRAGMENT_SHADER, `out vec4 outputColor;\n${fragmentSource}`);
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`program linking failed: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

function setUniform(gl: Gl, location: WebGLUniformLocation | null, value: Uniforms[string]): void {
  const values = Float32Array.from(typeof value === 'number' ? [value] : value);
  switch (values.length) {
    case 1:
      return gl.uniform1fv(location, values);
    case 2:
      return gl.uniform2fv(location, values);
    case 3:
      return gl.uniform3fv(location, values);
    case 4:
      return gl.uniform4fv(location, values);
    default:
      return gl.uniformMatrix3fv(location, false, values);
  }
}

function bindAttributes(
  gl: Gl,
  program: WebGLProgram,
  attributes: Record<string, number>,
  stride: number,
): void {
  const { BYTES_PER_ELEMENT } = Float32Array;
  let offset = 0;
  for (const [name, size] of Object.entries(attributes)) {
    const location = gl.getAttribLocation(program, name);
    gl.enableVertexAttribArray(location);
    gl.vertexAttribPointer(location, size, gl.FLOAT, false, stride * BYTES_PER_ELEMENT, offset);
    offset += size * BYTES_PER_ELEMENT;
  }
}

export function createProgram(gl: Gl, options: ProgramOptions): Program {
  const { attributes, mode, textures = {} } = options;
  const program = linkProgram(gl, options);
  const stride = Object.values(attributes).reduce((sum, size) => sum + size);
  const vertexArray = gl.createVertexArray();
  const buffer = gl.createBuffer();
  // In expo-gl each look-up blocks until the GL thread has run all queued calls.
  const locations = new Map<string, WebGLUniformLocation | null>();
  let vertexCount = 0;

  function getLocation(name: string): WebGLUniformLocation | null {
    if (!locations.has(name)) {
      locations.set(name, gl.getUniformLocation(program, name));
    }
    return locations.get(name) ?? null;
  }

  function setVertices(vertices: number[]): void {
    gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
    gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(vertices), gl.STATIC_DRAW);
    vertexCount = vertices.length / stride;
  }

  function drawVertices(uniforms: Uniforms): void {
    gl.useProgram(program);
    gl.bindVertexArray(vertexArray);
    Object.entries(textures).forEach(([name, texture], unit) => {
      gl.activeTexture(gl.TEXTURE0 + unit);
      gl.bindTexture(gl.TEXTURE_2D, texture);
      gl.uniform1i(getLocation(name), unit);
    });
    for (const [name, value] of Object.entries(uniforms)) {
      const location = getLocation(name);
      // expo-gl treats a null location as location 0 instead of ignoring the call.
      if (location !== null) {
        setUniform(gl, location, value);
      }
    }
    gl.drawArrays(mode, 0, vertexCount);
  }

  gl.bindVertexArray(vertexArray);
  setVertices(options.vertices);
  bindAttributes(gl, program, attributes, stride);
  return { setVertices, drawVertices };
}

/** Runs `fragmentSource` for every pixel. Its input `clipPosition` runs from -1 to 1, y upwards. */
export function createScreenProgram(
  gl: Gl,
  fragmentSource: string,
  textures?: ProgramOptions['textures'],
): Program {
  return createProgram(gl, {
    vertexSource:
      'in vec2 corner; out vec2 clipPosition; void main() { clipPosition = corner; gl_Position = vec4(corner, 0, 1); }',
    fragmentSource: `in vec2 clipPosition;\n${fragmentSource}`,
    attributes: { corner: 2 },
    vertices: [-1, -1, 3, -1, -1, 3],
    mode: gl.TRIANGLES,
    textures,
  });
}
