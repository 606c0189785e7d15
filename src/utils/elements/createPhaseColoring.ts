import { type ChemicalElement, type ElementColoring, getPhase } from '@tawny/domain/elements';

import { ELEMENT_COLORS } from '../../theme/labColors';

const PHASES = ['solid', 'liquid', 'gas'] as const;

export function createPhaseColoring(elements: ChemicalElement[], kelvins: number): ElementColoring {
  const phases = elements.map((element) => getPhase(element, kelvins));
  return {
    name: 'State',
    colors: phases.map((phase) => (phase ? ELEMENT_COLORS[phase] : null)),
    legend: PHASES.map((phase) => ({
      label: `${phases.filter((other) => other === phase).length} ${phase}`,
      color: ELEMENT_COLORS[phase],
    })),
  };
}
