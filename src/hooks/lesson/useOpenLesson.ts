import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Pushes the lesson, because `navigate` would replace one that is already open. */
export function useOpenLesson(): (lessonId: string) => void {
  const navigation = useNavigation();
  return (lessonId) => {
    Keyboard.dismiss();
    navigation.dispatch(StackActions.push('Lesson', { lessonId }));
  };
}
