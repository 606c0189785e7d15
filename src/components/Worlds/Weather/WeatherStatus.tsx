import type { ReactNode } from 'react';

import type { LiveWeatherResult } from './useLiveWeather';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { formatDateTime } from '../../../utils/worlds/formatDateTime';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { ControlRow } from '../ControlRow';

interface WeatherStatusProps {
  result: LiveWeatherResult;
  buttons: ReactNode;
}

function describeStatus({ weather, isOffline }: LiveWeatherResult): string {
  if (!weather) {
    return isOffline ? 'Offline' : 'Fetching the weather…';
  }
  return `${isOffline ? 'Offline ·' : 'Updated'} ${formatDateTime(new Date(weather.fetchedAt))}`;
}

export function WeatherStatus({ result, buttons }: WeatherStatusProps): ReactNode {
  const { weather, isOffline, isFetching, refetchWeather } = result;
  const status = describeStatus(result);
  useChangeAnnouncement(status);
  return (
    <ControlRow
      buttons={
        <>
          {isOffline && (
            <GlyphButton
              glyph="refresh"
              label="Try again"
              isDisabled={isFetching}
              onPress={refetchWeather}
            />
          )}
          {buttons}
        </>
      }
    >
      <AppText variant="smallLabel" tone={isOffline ? 'incorrect' : 'text'}>
        {status}
      </AppText>
      <AppText variant="caption" tone="textSecondary">
        {weather?.credit ?? 'Weather needs a connection.'}
      </AppText>
    </ControlRow>
  );
}
