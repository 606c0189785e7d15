const TOPIC_COUNT = 3;
const MAX_TOPIC_LENGTH = 80;

/** A plain line instead of JSON, so that an answer survives a model that ignores the format. */
export const FOLLOW_UP_INSTRUCTIONS = `End with one line that names three short related topics, in exactly this form:
Topics: first topic | second topic | third topic`;

/** At the start of a line, or anywhere before a list that is separated by bars. */
const LABEL_PATTERN =
  /^[*_# ]*(?:(?:related|follow-up) )?topics[*_]*:|[*_]{0,2}(?:related )?topics[*_]*:(?=.*\|)/im;

function parseTopics(list: string): string[] {
  return list
    .split(/[|\n]/.test(list.trim()) ? /[|\n]/ : /[,;]/)
    .map((topic) =>
      topic
        .replace(/[*_"]/g, '')
        .trim()
        .replace(/^(?:[-•]|\d[.)]) +|\.$/g, ''),
    )
    .filter((topic) => topic !== '' && topic.length <= MAX_TOPIC_LENGTH);
}

/** Separates the answer from its topics line. `fallbackTopics` replace those that are missing. */
export function splitFollowUpTopics(
  modelText: string,
  fallbackTopics: string[],
): { text: string; followUpTopics: string[] } {
  const [text = '', list = ''] = modelText.split(LABEL_PATTERN);
  const topics = new Set([...parseTopics(list), ...fallbackTopics]);
  return { text: text.trim(), followUpTopics: [...topics].slice(0, TOPIC_COUNT) };
}
