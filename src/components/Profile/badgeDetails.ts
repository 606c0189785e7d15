import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import type { BadgeId } from '@tawny/domain/progress';

import type { IllustrationSource } from '../Illustration';

export const BADGE_DETAILS: Record<BadgeId, { name: string; icon: IllustrationSource }> = {
  'first-course': { name: 'First course', icon: graduationCap },
  'streak-7': { name: '7 days', icon: fire },
  'streak-30': { name: '30 days', icon: crescentMoon },
  'streak-100': { name: '100 days', icon: glowingStar },
};
