import { millisecondsInDay } from 'date-fns/constants';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getDaysInYear } from 'date-fns/getDaysInYear';
import { setDayOfYear } from 'date-fns/setDayOfYear';
import { setYear } from 'date-fns/setYear';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { SteppedSlider } from './SteppedSlider';
import { useServices } from '../../../context/ServicesContext';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useFrameLoop } from '../../../hooks/worlds/useFrameLoop';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { MAX_YEAR, MIN_YEAR } from '../../../utils/orrery/orreryModel';
import type { OrreryState } from '../../../utils/orrery/orreryModel';
import { GlyphButton } from '../../GlyphButton';
import { ChoiceChips } from '../ChoiceChips';
import { ControlRow } from '../ControlRow';
import { PlayButton } from '../PlayButton';

const SPEEDS = ['Slow', 'Fast', 'Fastest'] as const;
const DAYS_PER_SECOND = { Slow: 20, Fast: 150, Fastest: 1500 };
const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long' });

interface OrreryDateControlsProps {
  store: StoreApi<OrreryState>;
}

export function OrreryDateControls({ store }: OrreryDateControlsProps): ReactNode {
  const { clock } = useServices();
  const [speed, setSpeed] = useState<(typeof SPEEDS)[number]>();
  const date = new Date(useSampledValue(() => store.getState().timeMs));
  useChangeAnnouncement(speed ? undefined : `${DAY_FORMAT.format(date)} ${date.getFullYear()}`);

  useFrameLoop((elapsedSeconds) => {
    const timeMs =
      store.getState().timeMs +
      elapsedSeconds * DAYS_PER_SECOND[speed ?? 'Slow'] * millisecondsInDay;
    if (new Date(timeMs).getFullYear() > MAX_YEAR) {
      setSpeed(undefined);
    } else {
      store.setState({ timeMs });
    }
  }, speed !== undefined);

  function showDate(nextDate: Date): void {
    setSpeed(undefined);
    store.setState({ timeMs: nextDate.getTime() });
  }

  return (
    <>
      <SteppedSlider
        label="Year"
        min={MIN_YEAR}
        max={MAX_YEAR}
        value={date.getFullYear()}
        valueText={String(date.getFullYear())}
        onChange={(year) => showDate(setYear(date, year))}
      />
      <SteppedSlider
        label="Day"
        min={1}
        max={getDaysInYear(date)}
        value={getDayOfYear(date)}
        valueText={DAY_FORMAT.format(date)}
        onChange={(day) => showDate(setDayOfYear(date, day))}
      />
      <ControlRow
        buttons={
          <>
            <GlyphButton
              glyph="today-outline"
              label="Today"
              onPress={() => showDate(clock.getNow())}
            />
            <PlayButton
              isPlaying={speed !== undefined}
              onChange={(isPlaying) => setSpeed(isPlaying ? 'Slow' : undefined)}
            />
          </>
        }
      >
        <ChoiceChips label="Speed" options={SPEEDS} selectedOption={speed} onSelect={setSpeed} />
      </ControlRow>
    </>
  );
}
