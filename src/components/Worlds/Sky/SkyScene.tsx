import telescope from '@iconify-icons/fluent-emoji-flat/telescope';
import { SKY_IMAGES_PACK, SKY_PACK } from '@tawny/domain/sky';
import type { ReactNode } from 'react';

import { CityPicker } from './CityPicker';
import { SkyMap } from './SkyMap';
import { useObserver } from './useObserver';
import { EmptyState } from '../../EmptyState';
import { SceneBoundary } from '../SceneBoundary';
import { SceneLayout } from '../SceneLayout';

export function SkyScene(): ReactNode {
  const { observer, failure, selectCity } = useObserver();
  if (failure) {
    return (
      <SceneLayout renderStage={() => <CityPicker failure={failure} onSelect={selectCity} />} />
    );
  }
  if (!observer) {
    return (
      <SceneLayout
        renderStage={() => (
          <EmptyState
            icon={telescope}
            message="Finding your sky…"
            detail="Your location never leaves this device."
          />
        )}
      />
    );
  }
  return (
    <SceneBoundary descriptor={SKY_PACK}>
      {(sky) => (
        <SceneBoundary descriptor={SKY_IMAGES_PACK}>
          {(images) => (
            <SkyMap sky={sky} images={images} observer={observer} onSelectCity={selectCity} />
          )}
        </SceneBoundary>
      )}
    </SceneBoundary>
  );
}
