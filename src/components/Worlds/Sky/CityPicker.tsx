import { CITIES_PACK } from '@tawny/domain/sky';
import type { ReactNode } from 'react';

import { NamePicker } from './NamePicker';
import type { LocationFailure, Observer } from './useObserver';
import { usePack } from '../../../hooks/content/usePack';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { Chip } from '../../Chip';
import { QueryBoundary } from '../../QueryBoundary';
import { DetailCard } from '../DetailCard';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Location is off for Tawny in your device’s settings.',
  unavailable: 'Your location couldn’t be found.',
};

interface CityPickerProps {
  failure?: LocationFailure;
  /** Undefined selects the device's position. */
  onSelect: (city: Observer | undefined) => void;
  onClose?: () => void;
}

export function CityPicker({ failure, onSelect, onClose }: CityPickerProps): ReactNode {
  useAnnouncement(failure && FAILURE_MESSAGES[failure]);
  return (
    <QueryBoundary query={usePack(CITIES_PACK)}>
      {({ cities }) => (
        <NamePicker
          label="Search cities"
          items={cities}
          emptyMessage="No city of that name is listed. The nearest large one has almost the same sky."
          onSelect={onSelect}
          onClose={onClose}
        >
          {failure && (
            <DetailCard
              title="Manual mode"
              body={`${FAILURE_MESSAGES[failure]} Choose a city near you, then drag to look around.`}
            />
          )}
          <Chip label="Use my location" isHighlighted onPress={() => onSelect(undefined)} />
        </NamePicker>
      )}
    </QueryBoundary>
  );
}
