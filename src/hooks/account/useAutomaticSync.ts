import { awardBadges } from '@tawny/domain/progress';
import debounce from 'lodash.debounce';
import { useEffect, useEffectEvent } from 'react';

import { useForegroundEffect } from '../useForegroundEffect';
import { useSync } from './useSync';
import { useCatalogue } from '../../context/ContentContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { SYNCED_STORE_NAMES } from '../../storage/syncedStores';

const CHANGE_DEBOUNCE_MS = 2000;

/** Syncs on launch, on sign-in, on return to the foreground and shortly after a change. */
export function useAutomaticSync(): void {
  const stores = useStores();
  const { clock } = useServices();
  const { courses } = useCatalogue();
  const { result, startSync } = useSync();

  useForegroundEffect(startSync);

  const handleChange = useEffectEvent(startSync);
  useEffect(() => {
    const scheduleSync = debounce(() => handleChange(), CHANGE_DEBOUNCE_MS);
    const subscriptions = SYNCED_STORE_NAMES.map((name) => stores[name].subscribe(scheduleSync));
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scheduleSync.cancel();
    };
  }, [stores]);

  const awardMergedBadges = useEffectEvent(() =>
    stores.progress.updateState((progress) => awardBadges(progress, courses, clock.getNow())),
  );
  useEffect(() => {
    if (result) {
      awardMergedBadges();
    }
  }, [result]);
}
