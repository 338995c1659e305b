import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { launchApp } from '../support/appDriver';
import {
  openTab,
  pressButton,
  pressButtons,
  scanByKeyboard,
  startInspection,
  syncMasters,
} from '../support/appSteps';
import { buildMastersWithCountPlan } from '../support/scanMasters';
import { setSystemClock } from '../support/systemClock';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const MIN_TARGET_SIZE = 48;

// Each step starts on the screen of the previous step.
const NAVIGATION_STEPS = [
  ['Login', () => {}],
  ['Home', app => app.logIn('lead')],
  ['Sync', () => syncMasters()],
  ['Settings', () => openTab('Settings')],
  ['Earlier inspections', () => pressButtons('Home', 'Earlier inspections')],
  ['Start inspection', () => pressButtons('Back', 'New inspection')],
  ['Scan', openScanWithOneCase],
  ['Manual entry', () => pressButton('Enter label manually')],
  ['Scan log', () => pressButtons('Cancel', 'Scan log')],
  ['Summary', () => pressButtons('Back', 'Finish')],
  ['Edit dialog', () => pressButton('Edit date and notes')],
  ['Reason dialog', () => pressButtons('Cancel', 'Close inspection')],
  ['Plan differences', () => pressButtons('Cancel', /missing from the plan/)],
  ['Quantity list', () => pressButtons('Back', 'Quantity list')],
];

async function openScanWithOneCase() {
  await pressButton('Back');
  await startInspection('Maple Foods');
  await scanByKeyboard('MF012000001');
}

// Returns a description of each element that `listElements` finds on any screen.
async function collectFromEveryScreen(listElements) {
  const app = await launchApp({
    masters: buildMastersWithCountPlan({ '012': 2 }),
  });
  const descriptions = [];
  for (const [screenName, openScreen] of NAVIGATION_STEPS) {
    await openScreen(app);
    descriptions.push(
      ...listElements().map(
        ({ props }) => `${screenName}: ${props.accessibilityLabel}`,
      ),
    );
  }
  return descriptions;
}

// React Navigation renders and sizes the tab buttons.
function listControls() {
  return screen
    .getAllByRole(/^(button|combobox|radio|switch)$/)
    .filter(({ props }) => !props.testID?.startsWith('tab-'));
}

function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

function getBottomSpacing(element) {
  return listAncestors(element)
    .filter(({ type }) => typeof type === 'string')
    .map(({ props }) =>
      StyleSheet.flatten([props.style, props.contentContainerStyle]),
    )
    .reduce(
      (sum, { marginBottom = 0, paddingBottom = 0 }) =>
        sum + marginBottom + paddingBottom,
      0,
    );
}

beforeEach(() => {
  setSystemClock('2027-01-07T08:00');
  jest.replaceProperty(initialWindowMetrics, 'insets', INSETS);
});

test('every control has an accessible name', async () => {
  const unnamedControls = await collectFromEveryScreen(() => {
    const namedElements = screen.getAllByRole(/./, { name: /\S/ });
    return listControls().filter(control => !namedElements.includes(control));
  });

  expect(unnamedControls).toEqual([]);
});

test('every control is at least 48 points high and grows with its text', async () => {
  const undersizedControls = await collectFromEveryScreen(() =>
    listControls().filter(({ props }) => {
      const { height, minHeight = 0 } = StyleSheet.flatten(props.style);
      return height !== undefined || minHeight < MIN_TARGET_SIZE;
    }),
  );

  expect(undersizedControls).toEqual([]);
});

test("no control can be activated by a keyboard wedge's Enter key", async () => {
  const focusableControls = await collectFromEveryScreen(() =>
    listControls().filter(({ props }) => props.focusable),
  );

  expect(focusableControls).toEqual([]);
});

test('every text field avoids the on-screen keyboard', async () => {
  const coverableFields = await collectFromEveryScreen(() =>
    screen.root
      .findAllByType('TextInput')
      .filter(({ props }) => props.showSoftInputOnFocus !== false)
      .filter(input =>
        listAncestors(input).every(({ type }) => type !== KeyboardAvoidingView),
      ),
  );

  expect(coverableFields).toEqual([]);
});

test('every screen starts below the status bar', async () => {
  const undersizedBackgrounds = await collectFromEveryScreen(() =>
    screen
      .getAllByTestId('status-bar-background')
      .filter(({ props }) => props.style.height < INSETS.top),
  );

  expect(undersizedBackgrounds).toEqual([]);
});

test('the last control of every screen is above the home indicator', async () => {
  const coveredControls = await collectFromEveryScreen(() =>
    screen
      .getAllByRole('button')
      .slice(-1)
      .filter(({ props }) => props.accessibilityLabel !== 'Back')
      .filter(button => getBottomSpacing(button) < INSETS.bottom),
  );

  expect(coveredControls).toEqual([]);
});
