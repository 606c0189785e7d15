// Each weight is imported from its own entry point; the package root would bundle every weight.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

/** Font files by family name. Compiled figures refer to the Inter and JetBrains Mono names. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  JetBrainsMono_400Regular,
  Nunito_500Medium,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};

/** Nunito sets the interface. Inter sets prose, because it has Greek, super- and subscripts and IPA. */
export const FONT_FAMILY = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  prose: 'Inter_400Regular',
  proseItalic: 'Inter_400Regular_Italic',
  proseBold: 'Inter_600SemiBold',
  code: 'JetBrainsMono_400Regular',
} satisfies Record<string, keyof typeof FONT_ASSETS>;
