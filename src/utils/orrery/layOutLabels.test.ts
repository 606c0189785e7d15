import { layOutLabels } from './layOutLabels';

const SUN = { x: 0, y: 0, width: 40, height: 40 };

function buildMarker(x, isSelected = false) {
  return { x, y: 0, width: 10, height: 10, labelSize: { width: 50, height: 14 }, isSelected };
}

describe('layOutLabels', () => {
  it('puts the labels of adjacent markers on opposite sides', () => {
    const labels = layOutLabels([buildMarker(100), buildMarker(120)], SUN);

    expect(labels).toMatchObject([
      { x: 100, y: 13 },
      { x: 120, y: -13 },
    ]);
  });

  it('omits a label that has no free position', () => {
    expect(layOutLabels([buildMarker(2)], SUN)).toEqual([undefined]);
  });

  it('keeps the label of a selected marker that has no free position', () => {
    expect(layOutLabels([buildMarker(2, true)], SUN)).toMatchObject([{ x: 2, y: 13 }]);
  });
});
