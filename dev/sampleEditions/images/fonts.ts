import { GlobalFonts } from '@napi-rs/canvas';

const FONT_FILES = {
  SampleBold: '@expo-google-fonts/m-plus-1p/700Bold/MPLUS1p_700Bold.ttf',
  SampleMedium: '@expo-google-fonts/m-plus-1p/500Medium/MPLUS1p_500Medium.ttf',
};

/** Returns a canvas font in M PLUS 1p (SIL Open Font License), so no system font is needed. */
export function loadFont(
  family: keyof typeof FONT_FILES,
  size: number,
): string {
  if (!GlobalFonts.has(family)) {
    GlobalFonts.registerFromPath(require.resolve(FONT_FILES[family]), family);
  }
  return `${size}px ${family}`;
}
