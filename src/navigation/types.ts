import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { TrainingMode } from '@tawny/domain/training';

export type TabRoutes = {
  Home: undefined;
  Learn: undefined;
  /** The feed restarts when either parameter changes. */
  Hub: { firstPostIds?: string[]; openedAt?: number } | undefined;
  Worlds: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  OnboardingSubjects: undefined;
  OnboardingPlacement: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Subject: { subjectId: string };
  Trail: { courseId: string };
  Lesson: { lessonId: string };
  Placement: { courseId: string };
  Training: undefined;
  /** An empty `subjectIds` selects every subject. */
  TrainingSession: { mode: TrainingMode; subjectIds: string[] };
  Search: undefined;
  CodeStudio: undefined;
  CodeTrack: { language: string };
  CodeLesson: { lessonId: string };
  CodeProject: { projectId: string };
  Adventure: undefined;
  AdventureLevel: { levelId: string };
  Moment: undefined;
  Post: { postId: string };
  SharePost: { postId: string };
  Collection: undefined;
  TopicRequest: undefined;
  World: { worldId: string };
  /** `reason` is a sentence that tells the learner why sign-in is offered. */
  SignIn: { reason?: string; isOnboarding?: boolean } | undefined;
  DeleteAccount: undefined;
  Supporter: undefined;
  Settings: undefined;
  SubjectSettings: undefined;
  About: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // Declaration merging types `useNavigation()` throughout the app.
    interface RootParamList extends StackRoutes {}
  }
}
