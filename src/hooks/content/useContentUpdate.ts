import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useGuestApi } from '../../context/AccountContext';
import { useContentStore } from '../../context/ContentContext';
import { useServices } from '../../context/ServicesContext';
import { downloadContent } from '../../services/content/downloadContent';
import type { Content } from '../../services/content/loadContent';
import { loadLatestContent } from '../../services/content/loadLatestContent';
import { useForegroundEffect } from '../useForegroundEffect';

/**
 * Downloads newer content on launch and in the foreground, and switches to it once `canSwitch` is
 * true. Returns the fraction downloaded while a download is in progress.
 */
export function useContentUpdate(canSwitch: boolean): number | undefined {
  const api = useGuestApi();
  const services = useServices();
  const contentStore = useContentStore();
  const [fraction, setFraction] = useState<number>();

  async function fetchNewerContent(): Promise<Content | null> {
    const activeManifest = contentStore.getState().manifest;
    const isChanged = await downloadContent({
      services,
      api,
      activeManifest,
      onProgress: setFraction,
    });
    return isChanged ? loadLatestContent(services) : null;
  }

  const { data: newerContent, refetch } = useQuery({
    queryKey: ['contentUpdate'],
    queryFn: () => fetchNewerContent().finally(() => setFraction(undefined)),
  });
  useForegroundEffect(() => void refetch({ cancelRefetch: false }));

  useEffect(() => {
    if (newerContent && canSwitch) {
      contentStore.setState(newerContent, true);
    }
  }, [newerContent, canSwitch, contentStore]);

  return fraction;
}
