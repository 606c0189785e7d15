import type { Experiment } from '@tawny/domain/experiments';

import { doubleSlit } from './doubleSlit';
import { eratosthenesShadows } from './eratosthenesShadows';
import { galileoRamp } from './galileoRamp';
import { goldFoil } from './goldFoil';
import { mendelPeas } from './mendelPeas';
import { newtonPrism } from './newtonPrism';
import type { Simulation } from './simulation';

export const SIMULATIONS: Record<Experiment['id'], Simulation> = {
  'galileo-ramp': galileoRamp,
  'eratosthenes-shadows': eratosthenesShadows,
  'newton-prism': newtonPrism,
  'double-slit': doubleSlit,
  'mendel-peas': mendelPeas,
  'gold-foil': goldFoil,
};
