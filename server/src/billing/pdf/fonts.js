import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

const require = createRequire(import.meta.url);

/** Read on first use, as the East Asian files are megabytes each. */
function lazyFont(path, { isRightToLeft = false } = {}) {
  let bytes;
  let face;
  const read = () => (bytes ??= readFileSync(path));

  function covers(letter) {
    face ??= create(read());
    return [...letter].every(part =>
      face.hasGlyphForCodePoint(part.codePointAt(0)),
    );
  }
  return { path, isRightToLeft, read, covers };
}

// The app's own typeface comes first. Noto Sans adds Devanagari and the rarer
// Latin, Greek and Cyrillic letters.
const REGULAR = [
  lazyFont(
    require.resolve('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf'),
  ),
  lazyFont(
    require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  ),
];
const BOLD = [
  lazyFont(
    require.resolve('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf'),
  ),
  lazyFont(
    require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
  ),
];

const OTHER_SCRIPTS = [
  lazyFont(
    require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    { isRightToLeft: true },
  ),
  lazyFont(
    require.resolve('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
    { isRightToLeft: true },
  ),
  lazyFont(
    require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  ),
  lazyFont(
    require.resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
  ),
];

/** The first font that can draw a letter with all its marks, if any can. */
export function fontFor(letter, isBold) {
  return [...(isBold ? BOLD : REGULAR), ...OTHER_SCRIPTS].find(font =>
    font.covers(letter),
  );
}
