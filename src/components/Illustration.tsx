import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

const FLUENT_VIEW_BOX_SIZE = 32;

/** An entry of a pack's `icons`, or an import from `@iconify-icons/fluent-emoji-flat`. */
export interface IllustrationSource {
  body: string;
  width?: number;
  height?: number;
}

interface IllustrationProps {
  icon: IllustrationSource | undefined;
  size: number;
}

export const Illustration = memo(function Illustration({
  icon,
  size,
}: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  if (!icon) {
    return null;
  }
  const { body, width = FLUENT_VIEW_BOX_SIZE, height = FLUENT_VIEW_BOX_SIZE } = icon;
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`}
        width={size}
        height={size}
        color={colors.text}
      />
    </View>
  );
});
