import { stemmer } from 'stemmer';

import type { HubPost } from './postSchema';
import { foldSearchText, splitSearchWords, splitWords } from '../search';

const WORD_CHARACTER_PATTERN = /[\p{L}\d]/u;
const PHRASE_SEPARATORS = [' ', '-', "'", '’'];

const searchTextByPost = new WeakMap<HubPost, string>();

function getSearchText(post: HubPost): string {
  const { title, body, series, quiz, topics } = post;
  const text =
    searchTextByPost.get(post) ??
    foldSearchText([title, body, series?.title, quiz?.answer, ...topics].join(' '));
  searchTextByPost.set(post, text);
  return text;
}

/** Tests for a word boundary only at each occurrence, which costs far less than splitting `text`. */
function hasWordPrefix(text: string, prefix: string): boolean {
  let index = text.indexOf(prefix);
  while (index > 0 && WORD_CHARACTER_PATTERN.test(text.charAt(index - 1))) {
    index = text.indexOf(prefix, index + 1);
  }
  return index >= 0;
}

/** The stem of "bodies" is "bodi", which is not a prefix of "body". */
function listWordForms(word: string): string[] {
  const stem = stemmer(word);
  return [...new Set([word, stem, stem.replace(/i$/, 'y')])];
}

function listPhraseForms(query: string): string[] {
  const words = splitWords(query);
  const joinedForms = PHRASE_SEPARATORS.map((separator) => words.join(separator));
  return [...new Set([foldSearchText(query).trim(), ...joinedForms])];
}

/** Returns the posts that match every word of `query`, title matches first. A blank query matches all. */
export function searchPosts(posts: HubPost[], query: string): HubPost[] {
  const words = splitSearchWords(query);
  // A query of stop words alone, such as "why", is matched as a phrase.
  const formsByWord = words.length > 0 ? words.map(listWordForms) : [listPhraseForms(query)];
  const isMatch = (text: string): boolean =>
    formsByWord.every((forms) => forms.some((form) => hasWordPrefix(text, form)));
  const matches = posts.filter((post) => isMatch(getSearchText(post)));
  const titleMatches = matches.filter(({ title }) => isMatch(foldSearchText(title)));
  return [...new Set([...titleMatches, ...matches])];
}
