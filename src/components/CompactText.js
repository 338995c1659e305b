import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';
import AppText from './AppText';

/** Text for a bar, chip or table row, which has no room for FONT_SCALE_LIMIT. */
export default function CompactText(textProps) {
  return (
    <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} {...textProps} />
  );
}
