export const palette = {
  navy: '#233E55',
  slate: '#5D768B',
  page: '#F5F7FA',
  card: '#FFFFFF',
  muted: '#EEF0F4',
  border: '#E5E7EB',
  inputBorder: '#CBD2DA',
  text: '#242424',
  secondaryText: '#595A5C',
  inverseText: '#FFFFFF',
  danger: '#DA1E28',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.08)',
  cameraBackground: '#000000',
};

export const tones = {
  green: { foreground: '#168035', background: '#ECFDF5', border: '#A7E3BF' },
  blue: { foreground: '#145DA0', background: '#EBF2FF', border: '#B9D0F2' },
  orange: { foreground: '#B84A00', background: '#FFF7ED', border: '#F5C99B' },
  red: { foreground: '#A8141C', background: '#F8D2D4', border: '#EDA3A7' },
  gray: {
    foreground: palette.secondaryText,
    background: palette.muted,
    border: palette.inputBorder,
  },
};
