import { describe, expect, it } from 'vitest';

import { parseConfig, serverConfigSchema } from './config';
import { REQUIRED_TEST_VARIABLES } from './testing';

const DATABASE_URL = 'postgres://tawny:secret@localhost/tawny';

function parseServerConfig(variables) {
  return parseConfig(serverConfigSchema, {
    ...REQUIRED_TEST_VARIABLES,
    DATABASE_URL,
    ...variables,
  });
}

describe('parseConfig', () => {
  it('trusts no proxy and no browser origin by default', () => {
    expect(parseServerConfig({})).toMatchObject({ TRUSTED_PROXY_COUNT: 0, CORS_ORIGINS: [] });
  });

  it.each([
    ['PORT', ' 8080 ', 8080],
    ['PORT', '', 4000],
    ['LOG_LEVEL', 'WARN\r', 'warn'],
    ['CORS_ORIGINS', 'https://A.test/, http://b.test:81,', ['https://a.test', 'http://b.test:81']],
  ])('normalises %s=%j', (name, value, expected) => {
    expect(parseServerConfig({ [name]: value })[name]).toEqual(expected);
  });

  it.each([undefined, ' '])('reports DATABASE_URL=%j as not set', (value) => {
    expect(() => parseServerConfig({ DATABASE_URL: value })).toThrow('DATABASE_URL is not set');
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/tawny'],
    ['DATABASE_URL', 'localhost:5432'],
    ['JWT_SECRET', 'short'],
    ['SMTP_URL', 'mail.example.com'],
    ['MAIL_FROM', 'Tawny'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['LOG_LEVEL', 'verbose'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['CORS_ORIGINS', '*'],
  ])('names %s when its value is %j', (name, value) => {
    expect(() => parseServerConfig({ [name]: value })).toThrow(`${name} is invalid`);
  });
});
