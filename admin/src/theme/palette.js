// Mantine reads ten shades per color: index 1 is the tint behind a badge or a
// notice, index 6 is the color itself, and index 7 is its hover state.
// prettier-ignore
export const palette = {
  navy: ['#F5F7FA', '#EBF2FF', '#DCE6F5', '#B4C3D1', '#8A9EB0', '#5D768B', '#233E55', '#1C3245', '#162837', '#101D29'],
  gray: ['#F5F7FA', '#EEF0F3', '#E9EBEE', '#E5E7EB', '#D1D5DB', '#6F7277', '#595A5C', '#454648', '#333435', '#242424'],
  green: ['#F5FEFA', '#ECFDF5', '#D3F5E2', '#A9E5C1', '#6FC791', '#3AA35F', '#168035', '#126B2C', '#0E5624', '#0B411B'],
  blue: ['#F5F9FF', '#EBF2FF', '#D6E4FB', '#B1CCF0', '#7AA8DC', '#4482C0', '#145DA0', '#114E87', '#0D406E', '#0A3155'],
  orange: ['#FFFBF6', '#FFF7ED', '#FEE9D1', '#F5CBA0', '#E8A060', '#D4732A', '#B84A00', '#9C3F00', '#803300', '#642800'],
  red: ['#FDF1F1', '#F8D2D4', '#F4BCBF', '#EE9A9F', '#E55F66', '#DA1E28', '#A8141C', '#8E1118', '#740E13', '#5A0B0F'],
};
