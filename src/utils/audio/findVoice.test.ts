import { findVoice } from './findVoice';

const VOICES = [
  { identifier: 'es-us-local', language: 'es-US' },
  { identifier: 'es-es-local', language: 'es_ES' },
  { identifier: 'ja-jp-network', language: 'ja-JP' },
];

describe('findVoice', () => {
  it('prefers the region of the tag', () => {
    expect(findVoice(VOICES, 'es-ES').identifier).toBe('es-es-local');
  });

  it('falls back to another region of the language', () => {
    expect(findVoice(VOICES, 'es-MX').identifier).toBe('es-us-local');
  });

  it.each(['fr-FR', 'ja-JP'])(
    'returns undefined for %s, which has no offline voice',
    (languageTag) => {
      expect(findVoice(VOICES, languageTag)).toBeUndefined();
    },
  );
});
