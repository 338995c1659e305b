import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';

/** Text for a row or column whose size comes from useCompactFontScale. */
export default function CompactText(textProps) {
  return (
    <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} {...textProps} />
  );
}
