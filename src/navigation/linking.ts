import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './types';

/** `initialRouteName` is the screen that a deep link's back button leads to. */
export function createLinking(
  initialRouteName: 'Tabs' | 'Onboarding',
): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['tawny://'],
    config: {
      initialRouteName,
      screens: {
        Tabs: {
          screens: {
            Home: 'home',
            Learn: 'learn',
            Hub: { path: 'hub', parse: { firstPostIds: (text: string) => text.split(',') } },
            Worlds: 'worlds',
            Profile: 'profile',
          },
        },
        Subject: 'subjects/:subjectId',
        Trail: 'courses/:courseId',
        Placement: 'courses/:courseId/placement',
        Training: 'training',
        Lesson: 'lessons/:lessonId',
        Search: 'search',
        CodeStudio: 'code',
        CodeTrack: 'code/languages/:language',
        CodeLesson: 'code/lessons/:lessonId',
        CodeProject: 'code/projects/:projectId',
        Adventure: 'adventure',
        AdventureLevel: 'adventure/:levelId',
        Moment: 'moment',
        Post: 'posts/:postId',
        Collection: 'collection',
        World: 'worlds/:worldId',
        Settings: 'settings',
        SubjectSettings: 'settings/subjects',
        About: 'about',
        Credits: 'about/credits',
      },
    },
  };
}
