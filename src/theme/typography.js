import { palette } from './palette';

// Each weight is its own family: with fontWeight, Android uses the system font.
export const fonts = {
  regular: 'Mulish-Regular',
  semiBold: 'Mulish-SemiBold',
  bold: 'Mulish-Bold',
  extraBold: 'Mulish-ExtraBold',
};

// Text follows the system font size up to the 200% that WCAG requires. Large
// figures and bars that don't scroll have a lower limit, so that content fits.
export const FONT_SCALE_LIMIT = 2;
export const COMPACT_FONT_SCALE_LIMIT = 1.4;

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

function createTextStyle(fontFamily, fontSize, color = palette.text) {
  return { fontFamily, fontSize, color };
}

export const textVariants = {
  body: createTextStyle(fonts.regular, 16),
  bodyBold: createTextStyle(fonts.bold, 16),
  secondary: createTextStyle(fonts.regular, 14, palette.secondaryText),
  secondaryBold: createTextStyle(fonts.bold, 14, palette.secondaryText),
  title: createTextStyle(fonts.bold, 17),
  heading: createTextStyle(fonts.extraBold, 24),
  count: { ...createTextStyle(fonts.extraBold, 26), ...TABULAR_FIGURES },
  display: { ...createTextStyle(fonts.extraBold, 34), ...TABULAR_FIGURES },
};
