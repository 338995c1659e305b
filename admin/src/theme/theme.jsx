import { createTheme } from '@mantine/core';
import { mdiChevronDown } from '@mdi/js';
import Icon from '../components/Icon.jsx';
import classes from './components.module.css';
import { palette } from './palette.js';

const FONT_FAMILY = "'Mulish Variable', system-ui, sans-serif";
const CHEVRON = <Icon path={mdiChevronDown} size={22} />;

export const theme = createTheme({
  colors: palette,
  primaryColor: 'navy',
  black: palette.gray[9],
  fontFamily: FONT_FAMILY,
  headings: {
    fontFamily: FONT_FAMILY,
    fontWeight: '800',
    sizes: {
      h1: { fontSize: '1.625rem', lineHeight: '1.3' },
      h2: { fontSize: '1.0625rem', lineHeight: '1.4', fontWeight: '700' },
      h3: { fontSize: '1rem', lineHeight: '1.4', fontWeight: '700' },
    },
  },
  defaultRadius: 'md',
  radius: { lg: '0.75rem' },
  shadows: { xs: '0 1px 3px rgb(35 62 85 / 8%)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Anchor: { defaultProps: { c: 'blue', inherit: true } },
    Button: {
      defaultProps: { size: 'md', radius: 'xl' },
      classNames: { root: classes.button },
    },
    Card: {
      defaultProps: {
        withBorder: true,
        radius: 'lg',
        shadow: 'xs',
        padding: 'lg',
      },
    },
    Checkbox: {
      defaultProps: { size: 'md', radius: 'sm' },
      classNames: { input: classes.choice },
    },
    DatePickerInput: { classNames: { presetsList: classes.datePresets } },
    Input: {
      defaultProps: { size: 'md' },
      classNames: { input: classes.input, section: classes.inputSection },
    },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
      classNames: { label: classes.inputLabel, error: classes.inputError },
    },
    Modal: {
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        overlayProps: { color: palette.navy[9], backgroundOpacity: 0.5 },
        closeButtonProps: { 'aria-label': 'Close dialog', size: 'lg' },
      },
      classNames: { content: classes.modalContent, title: classes.modalTitle },
    },
    // The placeholder is a child that the menu role does not allow.
    Menu: { defaultProps: { withInitialFocusPlaceholder: false } },
    MultiSelect: { defaultProps: { rightSection: CHEVRON } },
    NumberInput: {
      defaultProps: {
        allowDecimal: false,
        allowNegative: false,
        hideControls: true,
      },
    },
    Popover: { defaultProps: { shadow: 'md' } },
    Radio: {
      defaultProps: { size: 'md' },
      classNames: { radio: classes.choice },
    },
    Select: { defaultProps: { allowDeselect: false, rightSection: CHEVRON } },
    Table: {
      defaultProps: { horizontalSpacing: 'lg', verticalSpacing: 'xs' },
      classNames: { table: classes.table, th: classes.tableHeader },
    },
    Tabs: { classNames: { tab: classes.tab } },
  },
});

/** Text on a tint has the color itself, where Mantine takes the darkest shade. */
export function resolveCssVariables() {
  const tintTextColors = Object.entries(palette).map(([name, shades]) => [
    `--mantine-color-${name}-light-color`,
    shades[6],
  ]);
  return { variables: {}, light: Object.fromEntries(tintTextColors), dark: {} };
}
