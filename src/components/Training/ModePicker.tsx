import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import type { TrainingMode } from '@tawny/domain/training';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '../ChoiceCard';
import { Grid } from '../Grid';

interface ModePickerProps {
  mode: TrainingMode;
  onSelect: (mode: TrainingMode) => void;
}

export function ModePicker({ mode, onSelect }: ModePickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Kind of training">
      <Grid minColumnWidth={280} maxColumnCount={2}>
        <ChoiceCard
          icon={bullseye}
          tint="orange"
          title="Mixed practice"
          detail="Fresh tasks, with a little review"
          isSelected={mode === 'mixed'}
          onSelect={() => onSelect('mixed')}
        />
        <ChoiceCard
          icon={seedling}
          tint="green"
          title="Review"
          detail="Revisit lessons before they fade"
          isSelected={mode === 'review'}
          onSelect={() => onSelect('review')}
        />
      </Grid>
    </View>
  );
}
