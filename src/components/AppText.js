import { Text } from 'react-native';
import {
  COMPACT_FONT_SCALE_LIMIT,
  FONT_SCALE_LIMIT,
  textVariants,
} from '../theme/typography';

const LARGE_VARIANTS = ['heading', 'count', 'display'];

export default function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant)
          ? COMPACT_FONT_SCALE_LIMIT
          : FONT_SCALE_LIMIT
      }
      style={[textVariants[variant], color && { color }, style]}
      {...textProps}
    />
  );
}
