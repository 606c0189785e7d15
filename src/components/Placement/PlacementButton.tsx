import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Chip } from '../Chip';

interface PlacementButtonProps {
  courseId: string;
}

/** With large text the label is shortened, to leave the header room for the course title. */
export function PlacementButton({ courseId }: PlacementButtonProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Chip
      label={isLargeText ? 'Test' : 'Placement test'}
      aria-label="Placement test"
      isHighlighted
      onPress={() => navigation.navigate('Placement', { courseId })}
    />
  );
}
