import { StyleSheet } from 'react-native';

import { WORLD_COLORS } from '../../../theme';
import { SCENERY_COLORS } from '../../../theme/sceneryColors';

export const chamberStyles = StyleSheet.create({
  chamber: {
    zIndex: 1,
    alignItems: 'center',
    borderWidth: 3,
    borderRadius: 22,
    borderTopLeftRadius: 48,
    borderTopRightRadius: 48,
    borderColor: SCENERY_COLORS.tunnelEdge,
    backgroundColor: SCENERY_COLORS.tunnel,
  },
  selected: {
    borderColor: WORLD_COLORS.coverAccent,
    backgroundColor: SCENERY_COLORS.litChamber,
    boxShadow: SCENERY_COLORS.chamberGlow,
  },
});
