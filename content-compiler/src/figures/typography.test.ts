import { expect, it } from 'vitest';

import { compileDrawing, listTexts } from './testing/compileYaml';

it.each([
  ["Earth's axis", 'Earth’s axis'],
  ["the bees' hive", 'the bees’ hive'],
  ["<b>don't</b> stop", 'don’t stop'],
  ["f'(x) and A'B'", "f'(x) and A'B'"],
  ['{384400} km', '384,400 km'],
  ['in {1969}', 'in 1969'],
])('sets the figure text "%s" as "%s"', async (source, expected) => {
  const { svg } = await compileDrawing(`<text x=160 y=50>${source}</text>`);

  expect(listTexts(svg)).toEqual([expected]);
});

it('keeps a straight apostrophe in monospaced text', async () => {
  const { svg } = await compileDrawing("<text x=160 y=50 mono>f'name'</text>");

  expect(listTexts(svg)).toEqual(["f'name'"]);
});
