import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';

/** Text for a bar, chip or fixed-height row, which can't grow to FONT_SCALE_LIMIT. */
export default function CompactText(textProps) {
  return (
    <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} {...textProps} />
  );
}
