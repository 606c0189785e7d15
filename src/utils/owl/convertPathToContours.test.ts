import { convertPathToContours } from './convertPathToContours';

describe('convertPathToContours', () => {
  it('makes control points relative to their vertices', () => {
    const [contour] = convertPathToContours('M10 10C12 15 27 16 30 20');

    expect(contour.vertices).toEqual([
      { point: [10, 10], inTangent: [0, 0], outTangent: [2, 5] },
      { point: [30, 20], inTangent: [-3, -4], outTangent: [0, 0] },
    ]);
  });

  it('resolves relative and axis-aligned lines to absolute points', () => {
    const [contour] = convertPathToContours('M10 10h5V30');

    expect(contour.vertices.map((vertex) => vertex.point)).toEqual([
      [10, 10],
      [15, 10],
      [15, 30],
    ]);
  });

  it.each(['M0 0Q10 10 20 0', 'M0 0A10 10 0 0 1 20 0'])('converts the curve in %s', (path) => {
    const [contour] = convertPathToContours(path);

    expect(contour.vertices.at(-1).point[0]).toBeCloseTo(20);
    expect(contour.vertices[0].outTangent).not.toEqual([0, 0]);
  });

  it('closes only the subpaths that end with Z', () => {
    const contours = convertPathToContours('M0 0H5V5ZM10 10H20');

    expect(contours.map((contour) => contour.isClosed)).toEqual([true, false]);
  });
});
