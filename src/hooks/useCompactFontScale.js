import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';

/** Returns the factor for a fixed size that must grow with the system font. */
export function useCompactFontScale() {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE_LIMIT);
}
