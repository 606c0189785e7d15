import { EXPERIMENT_VIEW_SIZE } from '@tawny/domain/experiments';
import { clampValue } from '@tawny/domain/math';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, parse } from 'react-native-svg';

import { fitSquare } from '../../../utils/worlds/fitSquare';
import type { Stage } from '../../../utils/worlds/stage';

/** In points. `base` applies at a scale of 1. */
const LABEL_FONT_SIZE = { min: 12, base: 13, max: 18 };

interface ExperimentOverlayProps {
  svg: string;
  stage: Stage;
}

/** The static drawing over a simulation. Its labels stay legible on a stage of any size. */
export function ExperimentOverlay({ svg, stage }: ExperimentOverlayProps): ReactNode {
  const elements = useMemo(() => parse(svg)?.children, [svg]);
  const frame = fitSquare(stage);
  const scale = frame.width / EXPERIMENT_VIEW_SIZE;
  const { min, base, max } = LABEL_FONT_SIZE;
  return (
    <View aria-hidden style={frame}>
      <Svg
        viewBox={`0 0 ${EXPERIMENT_VIEW_SIZE} ${EXPERIMENT_VIEW_SIZE}`}
        width="100%"
        height="100%"
      >
        <G
          fontSize={clampValue(base * scale, min, max) / scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {elements}
        </G>
      </Svg>
    </View>
  );
}
