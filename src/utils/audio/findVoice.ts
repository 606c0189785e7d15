interface Voice {
  identifier: string;
  language: string;
}

function splitLanguageTag(tag: string): string[] {
  return tag.toLowerCase().split(/[-_]/);
}

/** Prefers the tag's own region. Android's `-network` voices are skipped: they fail offline. */
export function findVoice(voices: Voice[], languageTag: string): Voice | undefined {
  const [language, region] = splitLanguageTag(languageTag);
  const candidates = voices.filter(
    (voice) =>
      splitLanguageTag(voice.language)[0] === language && !voice.identifier.endsWith('-network'),
  );
  return (
    candidates.find((voice) => splitLanguageTag(voice.language)[1] === region) ?? candidates[0]
  );
}
