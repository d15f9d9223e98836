import regularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import mediumUrl from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semiboldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import boldUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { FONT_FAMILY } from '../../src/ui/theme';

const FONT_URLS_BY_WEIGHT = { 400: regularUrl, 500: mediumUrl, 600: semiboldUrl, 700: boldUrl };

/** Registers the fonts that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_URLS_BY_WEIGHT).map(
    ([weight, url]) => new FontFace(FONT_FAMILY, `url("${url}")`, { weight }),
  );
  for (const fontFace of await Promise.all(fontFaces.map((face) => face.load())))
    document.fonts.add(fontFace);
}
