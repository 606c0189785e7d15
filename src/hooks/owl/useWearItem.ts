import { wearItem } from '@tawny/domain/companion';
import type { OwlItem } from '@tawny/domain/companion';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';

export function useWearItem(): (item: OwlItem) => void {
  const { owlProfile } = useStores();
  const { clock } = useServices();
  return (item) => owlProfile.updateState((profile) => wearItem(profile, item, clock.getNow()));
}
