import type { ChemicalElement } from './elementPack';

type Phase = 'solid' | 'liquid' | 'gas';

/** At atmospheric pressure. Undefined where a transition temperature that decides it is unknown. */
export function getPhase(
  { meltingPoint, boilingPoint }: Pick<ChemicalElement, 'meltingPoint' | 'boilingPoint'>,
  kelvins: number,
): Phase | undefined {
  if (meltingPoint !== null && kelvins < meltingPoint) {
    return 'solid';
  }
  if (boilingPoint !== null && kelvins >= boilingPoint) {
    return 'gas';
  }
  return meltingPoint === null || boilingPoint === null ? undefined : 'liquid';
}
