import { describe, expect, it } from 'vitest';

import { hubPostSchema } from './postSchema';
import { buildPost } from '../testing';

describe('hubPostSchema', () => {
  it('reports an invalid figure as an issue of the post', () => {
    const { error } = hubPostSchema.safeParse(buildPost({ figure: { alt: 1 } }));

    expect(error.issues).toMatchObject([{ path: ['figure'] }]);
  });
});
