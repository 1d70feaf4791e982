import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '@/constants/theme';

const WEIGHTS = { 400: Inter_400Regular, 600: Inter_600SemiBold, 700: Inter_700Bold };

/** One family with three weights, as on a phone. expo-font would make each weight a family. */
export function loadFonts(): void {
  for (const [weight, file] of Object.entries(WEIGHTS)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    const face = new FontFace(FONT_FAMILY, source, { weight, display: 'fallback' });
    document.fonts.add(face);
    // Now, so that the first screen is laid out once. On failure the browser uses its own font.
    face.load().catch(() => undefined);
  }
}
