import { useQuery } from '@tanstack/react-query';
import { liveWeatherSchema } from '@tawny/domain/weather';
import type { LiveWeather } from '@tawny/domain/weather';

import { useGuestApi } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useIsActive } from '../../../hooks/useIsActive';

/** Not one of the persistent stores, which are all parsed at start-up. */
const CACHE_KEY = 'tawny.weatherCache';
const REFETCH_INTERVAL_MS = 5 * 60_000;

export interface LiveWeatherResult {
  /** The latest response, from this launch or an earlier one. */
  weather: LiveWeather | undefined;
  isOffline: boolean;
  isFetching: boolean;
  refetchWeather: () => void;
}

export function useLiveWeather(): LiveWeatherResult {
  const api = useGuestApi();
  const { keyValueStore } = useServices();
  // A missing or corrupt cache fails this query, which then has no data.
  const cacheQuery = useQuery({
    queryKey: ['weather', 'cache'],
    queryFn: async () =>
      liveWeatherSchema.parse(JSON.parse((await keyValueStore.getItem(CACHE_KEY)) ?? 'null')),
    gcTime: 0,
  });
  const liveQuery = useQuery({
    queryKey: ['weather', 'live'],
    queryFn: async ({ signal }) => {
      const weather = await api.requestJson(
        { method: 'GET', path: '/weather/live', signal },
        liveWeatherSchema,
      );
      // A failed write must not hide the fresh data.
      await keyValueStore.setItem(CACHE_KEY, JSON.stringify(weather)).catch(() => undefined);
      return weather;
    },
    enabled: useIsActive(),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return {
    weather: liveQuery.data ?? cacheQuery.data,
    isOffline: liveQuery.isError,
    isFetching: liveQuery.isFetching,
    refetchWeather: () => void liveQuery.refetch(),
  };
}
