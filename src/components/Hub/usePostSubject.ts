import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import type { Tint } from '@tawny/domain/content';
import type { HubPost } from '@tawny/domain/hub';

import { useCatalogue } from '../../context/ContentContext';
import type { IllustrationSource } from '../Illustration';

interface PostSubject {
  name: string;
  tint: Tint;
  icon: IllustrationSource | undefined;
}

/** A generated post may fit no subject of the catalogue. */
const REQUESTED_SUBJECT: PostSubject = { name: 'Your topic', tint: 'purple', icon: sparkles };

export function usePostSubject({ topics: [topic = ''] }: HubPost): PostSubject {
  const catalogue = useCatalogue();
  const subject = catalogue.findSubject(topic);
  return subject ? { ...subject, icon: catalogue.icons[subject.icon] } : REQUESTED_SUBJECT;
}
