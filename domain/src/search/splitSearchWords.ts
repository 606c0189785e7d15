import { removeDiacritics } from '../text';

/** Function words, and the words that frame a question without naming its topic. */
const STOP_WORDS = new Set(
  `a about actually after again all also always am an and another any anything are aren as at away
  back be because been before being best between both but by called came can cannot cant come comes
  could did didn difference differences different differently do does doesn doing don done dont down
  during each else even ever every exactly explain for from get gets getting give go goes going good
  got had happen happened happens has have he help her here him his how i if in into is isn it its
  just keep keeps kind kinds know lesson lessons let like ll look looks lot made make makes many may
  me might more most much must my near need needs never no not now of off often ok okay on once one
  only onto or other our out over own please put re really same say she should show so some someone
  something sometimes still such take takes tell than that the their them then there these they thing
  things this those through to too up us use used uses ve very want was wasn way we well were what
  whats when where whether which while who whose why will with without won would yet you your`.split(
    /\s+/,
  ),
);

/** Returns `text` in lower case, without diacritics. */
export function foldSearchText(text: string): string {
  return removeDiacritics(text.normalize('NFKC').toLowerCase());
}

/** Returns every word of the folded `text`. */
export function splitWords(text: string): string[] {
  return foldSearchText(text).match(/[\p{L}\d]+/gu) ?? [];
}

/** Returns the topic words of the folded `text`. */
export function splitSearchWords(text: string): string[] {
  return splitWords(text).filter((word) => word.length > 1 && !STOP_WORDS.has(word));
}
