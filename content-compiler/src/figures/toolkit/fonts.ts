import { createRequire } from 'node:module';

import type { FontName } from '@tawny/domain/figures';

const { resolve } = createRequire(import.meta.url);

export const FONT_FILES: Record<FontName, string> = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  mono: resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'),
};
