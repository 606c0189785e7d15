import type { Language } from '@tawny/domain/studio';

/** The characters that a phone keyboard hides, most used first. */
const SYMBOLS_BY_LANGUAGE: Record<Language, string> = {
  python: '():"=_,.[]+-*/<>{}%!#\'',
  javascript: '();"={}.,[]+-*/<>%!&|`$',
  html: '<>/="{}:;.#-+%()',
  react: '{}<>/()=";.,[]?:!&+*',
  sql: "*,;='()<>._%",
  java: '();"={}.,[]+-*/<>!&|%',
};

export function listSymbolKeys(language: Language): string[] {
  return [...SYMBOLS_BY_LANGUAGE[language]];
}
