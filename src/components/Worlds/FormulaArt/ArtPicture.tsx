import type { SliderValues } from '@tawny/domain/figures';
import type { FormulaFamily } from '@tawny/domain/patterns';
import { useDeferredValue, useId, useMemo } from 'react';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { ART_VIEW_BOX, createArtPaths } from '../../../utils/formulaArt/createArtPaths';

interface ArtPictureProps {
  family: FormulaFamily;
  values: SliderValues;
}

/** Sampling is deferred so that sliders stay responsive. The caller remounts it for each `family`. */
export function ArtPicture({ family, values }: ArtPictureProps): ReactNode {
  const glowId = useId();
  const deferredValues = useDeferredValue(values);
  const paths = useMemo(() => createArtPaths(family, deferredValues), [family, deferredValues]);
  const glowColor = paths[Math.floor(paths.length / 2)]?.color;
  return (
    <Svg viewBox={ART_VIEW_BOX} width="100%" height="100%">
      <RadialGradient id={glowId}>
        <Stop offset={0} stopColor={glowColor} stopOpacity={0.24} />
        <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
      </RadialGradient>
      <Circle r={500} fill={`url(#${glowId})`} />
      <G fill="none" strokeWidth={family.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        {paths.map(({ pathData, color }, index) => (
          <Path key={index} d={pathData} stroke={color} />
        ))}
      </G>
    </Svg>
  );
}
