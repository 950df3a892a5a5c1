import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Android's largest text size. iOS goes on to 357%, where a single word is wider than a phone. */
export const MAX_FONT_SCALE = 2;

/** For the parts of a screen that don't scroll, which would otherwise leave no room for its content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the factor by which `Text` is enlarged here. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
