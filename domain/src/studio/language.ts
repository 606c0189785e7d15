export const LANGUAGES = ['python', 'javascript', 'html', 'react', 'sql', 'java'] as const;

export type Language = (typeof LANGUAGES)[number];
export type DeviceLanguage = Exclude<Language, 'java'>;

export function isPreviewLanguage(language: Language): language is 'html' | 'react' {
  return language === 'html' || language === 'react';
}
