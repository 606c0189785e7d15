import type { Tint } from '@tawny/domain/content';

import type { GlyphName } from '../Glyph';

export interface Statement {
  glyph: GlyphName;
  tint: Tint;
  title: string;
  text: string;
}

/** Summarises docs/privacy.md. Change both together. */
export const PRIVACY_STATEMENTS: Statement[] = [
  {
    glyph: 'eye-off-outline',
    tint: 'green',
    title: 'No ads, no tracking',
    text: 'Your progress, chats and code are kept on this device and in its backups. You don’t need an account, and without one Tawny sends no name or device ID.',
  },
  {
    glyph: 'chatbubble-outline',
    tint: 'orange',
    title: 'What you ask',
    text: 'Unless the owl answers on this device, your chat and any code you ask about go through Tawny’s server to an AI model. So do topics you request. The server doesn’t keep them, but the model’s provider may, so leave out personal details.',
  },
  {
    glyph: 'person-outline',
    tint: 'blue',
    title: 'If you sign in',
    text: 'The server keeps your email, progress, collection and owl until you delete your account in Settings. It also runs code that this device can’t, such as Java, and doesn’t keep it.',
  },
  {
    glyph: 'location-outline',
    tint: 'purple',
    title: 'Location and motion',
    text: 'Only Live sky uses them, and they never leave this device.',
  },
];

export const CONTENT_STATEMENTS: Statement[] = [
  {
    glyph: 'sparkles-outline',
    tint: 'amber',
    title: 'Written and checked by AI',
    text: 'AI models wrote and checked the lessons, posts and worlds. No human expert has reviewed them, so there may be mistakes. The owl’s answers and posts you request are written on the spot and aren’t checked.',
  },
];
