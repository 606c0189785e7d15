import { useEffect, useEffectEvent, useState } from 'react';

import { useIsActive } from '../useIsActive';

const SAMPLE_INTERVAL_MS = 125;

/** Polls a value that can change on every frame, so that a read-out renders at a lower rate. */
export function useSampledValue<Value>(readValue: () => Value): Value {
  const [value, setValue] = useState(readValue);
  const sampleValue = useEffectEvent(() => setValue(readValue()));
  const isActive = useIsActive();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => sampleValue(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);
  return value;
}
