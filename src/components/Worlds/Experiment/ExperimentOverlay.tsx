import { EXPERIMENT_VIEW_SIZE } from '@tawny/domain/experiments';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, parse } from 'react-native-svg';

import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { getLabelFontSize } from '../../../utils/experiments/getLabelFontSize';
import { fitSquare } from '../../../utils/worlds/fitSquare';
import type { Stage } from '../../../utils/worlds/stage';

interface ExperimentOverlayProps {
  svg: string;
  stage: Stage;
}

/** The static drawing over a simulation. Its labels stay legible on a stage of any size. */
export function ExperimentOverlay({ svg, stage }: ExperimentOverlayProps): ReactNode {
  const elements = useMemo(() => parse(svg)?.children, [svg]);
  const frame = fitSquare(stage);
  const fontSize = getLabelFontSize(frame.width / EXPERIMENT_VIEW_SIZE, useLabelScale());
  return (
    <View aria-hidden style={frame}>
      <Svg
        viewBox={`0 0 ${EXPERIMENT_VIEW_SIZE} ${EXPERIMENT_VIEW_SIZE}`}
        width="100%"
        height="100%"
      >
        <G fontSize={fontSize} strokeLinecap="round" strokeLinejoin="round">
          {elements}
        </G>
      </Svg>
    </View>
  );
}
