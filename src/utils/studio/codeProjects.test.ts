import { MAX_SOURCE_LENGTH } from '@tawny/domain/studio';

import {
  addProject,
  getMaxSourceLength,
  MAX_PROJECT_COUNT,
  MAX_PROJECT_NAME_LENGTH,
  MAX_PROJECT_STDIN_LENGTH,
  MAX_TOTAL_SOURCE_LENGTH,
} from './codeProjects';

const PROJECT = {
  id: 'new',
  name: 'Hello',
  language: 'python',
  source: 'pass',
  stdin: '',
  updatedAt: 1,
};

function buildProjects(count, fields) {
  return Array.from({ length: count }, (_value, index) => ({
    ...PROJECT,
    id: String(index),
    ...fields,
  }));
}

describe('addProject', () => {
  it('numbers a name that is taken', () => {
    expect(addProject(buildProjects(1), PROJECT)[0].name).toBe('Hello 2');
  });

  it.each([
    ['count', buildProjects(MAX_PROJECT_COUNT)],
    ['total length', buildProjects(10, { source: 'x'.repeat(MAX_SOURCE_LENGTH) })],
  ])('refuses a project past the %s limit', (_description, projects) => {
    expect(addProject(projects, PROJECT)).toBeUndefined();
  });
});

describe('the project limits', () => {
  it('leave a project the length that the others do not use', () => {
    const projects = buildProjects(11, { source: 'x'.repeat(18_100) });

    expect(getMaxSourceLength(projects, '0')).toBe(19_000);
  });

  it('keep the largest store under 0.8 MB', () => {
    const projects = buildProjects(MAX_PROJECT_COUNT, {
      name: '梟'.repeat(MAX_PROJECT_NAME_LENGTH),
      source: '梟'.repeat(MAX_TOTAL_SOURCE_LENGTH / MAX_PROJECT_COUNT),
      stdin: '梟'.repeat(MAX_PROJECT_STDIN_LENGTH),
    });

    expect(Buffer.byteLength(JSON.stringify(projects))).toBeLessThan(800_000);
  });
});
