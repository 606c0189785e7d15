import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppFrame } from './AppFrame';
import { ContentUpdater } from './ContentUpdater';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';
import { useServices } from '../context/ServicesContext';
import { useSetting } from '../hooks/useSettings';
import { DeleteAccountScreen } from '../screens/Account/DeleteAccountScreen';
import { SignInScreen } from '../screens/Account/SignInScreen';
import { SupporterScreen } from '../screens/Account/SupporterScreen';
import { AdventureLevelScreen } from '../screens/Code/AdventureLevelScreen';
import { AdventureScreen } from '../screens/Code/AdventureScreen';
import { CodeLessonScreen } from '../screens/Code/CodeLessonScreen';
import { CodeProjectScreen } from '../screens/Code/CodeProjectScreen';
import { CodeStudioScreen } from '../screens/Code/CodeStudioScreen';
import { CodeTrackScreen } from '../screens/Code/CodeTrackScreen';
import { MomentScreen } from '../screens/Home/MomentScreen';
import { CollectionScreen } from '../screens/Hub/CollectionScreen';
import { PostScreen } from '../screens/Hub/PostScreen';
import { SharePostScreen } from '../screens/Hub/SharePostScreen';
import { TopicRequestScreen } from '../screens/Hub/TopicRequestScreen';
import { LessonScreen } from '../screens/Learn/LessonScreen';
import { PlacementScreen } from '../screens/Learn/PlacementScreen';
import { SearchScreen } from '../screens/Learn/SearchScreen';
import { SubjectScreen } from '../screens/Learn/SubjectScreen';
import { TrailScreen } from '../screens/Learn/TrailScreen';
import { OnboardingPlacementScreen } from '../screens/Onboarding/OnboardingPlacementScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { OnboardingSubjectsScreen } from '../screens/Onboarding/OnboardingSubjectsScreen';
import { AboutScreen } from '../screens/Profile/AboutScreen';
import { CreditsScreen } from '../screens/Profile/CreditsScreen';
import { SettingsScreen } from '../screens/Profile/SettingsScreen';
import { SubjectSettingsScreen } from '../screens/Profile/SubjectSettingsScreen';
import { TrainingScreen } from '../screens/Training/TrainingScreen';
import { TrainingSessionScreen } from '../screens/Training/TrainingSessionScreen';
import { WorldScreen } from '../screens/Worlds/WorldScreen';

const Stack = createStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` defers a screen's modules until it first opens. */
export function StackNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  const { billing } = useServices();
  const isOnboarded = useSetting('isOnboarded');
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: 'none' }),
      }}
      layout={({ state, children }) => (
        <AppFrame stackState={state}>
          {children}
          <ContentUpdater stackState={state} />
        </AppFrame>
      )}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <>
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          <Stack.Screen name="OnboardingSubjects" getComponent={() => OnboardingSubjectsScreen} />
          <Stack.Screen name="OnboardingPlacement" getComponent={() => OnboardingPlacementScreen} />
        </>
      )}
      <Stack.Screen name="Subject" getComponent={() => SubjectScreen} />
      <Stack.Screen name="Trail" getComponent={() => TrailScreen} />
      <Stack.Screen
        name="Lesson"
        getComponent={() => LessonScreen}
        // The back swipe would take over a slider drag that starts near the left edge.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="World"
        getComponent={() => WorldScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="Placement"
        // A new key closes the screen, so finishing onboarding from a result leads to Home.
        navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}
        getComponent={() => PlacementScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Training" getComponent={() => TrainingScreen} />
      <Stack.Screen
        name="TrainingSession"
        getComponent={() => TrainingSessionScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Moment" getComponent={() => MomentScreen} />
      <Stack.Screen name="Collection" getComponent={() => CollectionScreen} />
      <Stack.Screen name="Post" getComponent={() => PostScreen} />
      <Stack.Screen name="SharePost" getComponent={() => SharePostScreen} />
      <Stack.Screen name="TopicRequest" getComponent={() => TopicRequestScreen} />
      <Stack.Screen name="CodeStudio" getComponent={() => CodeStudioScreen} />
      <Stack.Screen name="CodeTrack" getComponent={() => CodeTrackScreen} />
      <Stack.Screen
        name="CodeLesson"
        getComponent={() => CodeLessonScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="CodeProject"
        getComponent={() => CodeProjectScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Adventure" getComponent={() => AdventureScreen} />
      <Stack.Screen
        name="AdventureLevel"
        getComponent={() => AdventureLevelScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      {billing && (
        <Stack.Screen name="Supporter">{() => <SupporterScreen billing={billing} />}</Stack.Screen>
      )}
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="SubjectSettings" getComponent={() => SubjectSettingsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
    </Stack.Navigator>
  );
}
