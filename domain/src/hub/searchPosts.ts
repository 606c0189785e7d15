import { stemmer } from 'stemmer';

import type { HubPost } from './postSchema';
import { splitSearchWords } from '../search';
import { normalizeText, removeDiacritics } from '../text';

const searchTextByPost = new WeakMap<HubPost, string>();

/** Puts one space before every word, so that a search for " word" matches word prefixes only. */
function createSearchText(text: string): string {
  return ` ${removeDiacritics(normalizeText(text))}`.replace(/[^\p{L}\d]+/gu, ' ');
}

function getSearchText(post: HubPost): string {
  const { title, body, series, quiz, topics } = post;
  const text =
    searchTextByPost.get(post) ??
    createSearchText([title, body, series?.title, quiz?.answer, ...topics].join(' '));
  searchTextByPost.set(post, text);
  return text;
}

/** The stem of "bodies" is "bodi", which is not a prefix of "body". */
function listWordForms(word: string): string[] {
  const stem = stemmer(word);
  return [word, stem, stem.replace(/i$/, 'y')].map((form) => ` ${form}`);
}

/** Returns the posts that match every word of `query`, title matches first. A blank query matches all. */
export function searchPosts(posts: HubPost[], query: string): HubPost[] {
  const words = splitSearchWords(query);
  // A query of stop words alone, such as "why", is matched as a phrase.
  const formsByWord = words.length > 0 ? words.map(listWordForms) : [[createSearchText(query)]];
  const isMatch = (text: string): boolean =>
    formsByWord.every((forms) => forms.some((form) => text.includes(form)));
  const matches = posts.filter((post) => isMatch(getSearchText(post)));
  const titleMatches = matches.filter(({ title }) => isMatch(createSearchText(title)));
  return [...new Set([...titleMatches, ...matches])];
}
