import { applyHint, cycleMark } from './cellMarks';

describe('cycleMark', () => {
  it.each([
    ['queens', 'empty', 'selected'],
    ['queens', 'selected', 'crossed'],
    ['nonogram', 'crossed', 'empty'],
    ['lights', 'selected', 'empty'],
  ])('changes a %s cell from %s to %s', (kind, mark, expected) => {
    expect(cycleMark({ kind }, [mark], 0)).toEqual([expected]);
  });
});

describe('applyHint', () => {
  it('selects one missing cell', () => {
    expect(applyHint({ solution: [1, 2] }, ['empty', 'crossed', 'empty'])).toEqual([
      'empty',
      'selected',
      'empty',
    ]);
  });

  it('removes a wrong selection before it adds one', () => {
    expect(applyHint({ solution: [1] }, ['selected', 'empty'])).toEqual(['empty', 'empty']);
  });
});
