import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

// A dialog covers the screen, so the user can reach only its controls.
function getActiveScope() {
  const dialog = screen.queryByTestId('dialog');
  return dialog ? within(dialog) : screen;
}

// The handler's promise is not awaited: it can depend on the test's next step.
async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Waits until a control with `role` and `name` is enabled, and presses it. */
export async function pressControl(role, name) {
  await pressElement(
    await waitFor(() =>
      getActiveScope().getByRole(role, { name, disabled: false }),
    ),
  );
}

export function getButton(name) {
  return getActiveScope().getByRole('button', { name });
}

export function queryButton(name) {
  return getActiveScope().queryByRole('button', { name });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(
    await waitFor(() => getActiveScope().getByLabelText(label)),
    text,
  );
}

export async function confirmDialog(buttonName) {
  await screen.findByTestId('dialog');
  await pressButton(buttonName);
}

export async function openTab(tabName) {
  await pressElement(await screen.findByTestId(`tab-${tabName}`));
}

/** Fills in the fields that Login asks for and submits them, whatever the outcome. */
export async function submitLogin({
  orgCode,
  terminalCode,
  loginId,
  password,
}) {
  await typeText('Organization code', orgCode);
  if (screen.queryByLabelText('Terminal code')) {
    await typeText('Terminal code', terminalCode);
  }
  await typeText('User ID', loginId);
  await typeText('Password', password);
  await pressButton('Log in');
}

export async function logOut() {
  await openTab('Settings');
  await pressButton('Logout');
  await pressButton('Log out');
  await screen.findByLabelText('User ID');
}

/** Waits until the button `name` no longer shows its activity indicator. */
export async function waitUntilIdle(name) {
  await screen.findByRole('button', { name, busy: false });
}

async function runSyncAction(buttonName) {
  await openTab('Sync');
  await pressButton(buttonName);
  await waitUntilIdle(buttonName);
}

export function syncMasters() {
  return runSyncAction('Sync masters');
}

export function sendResults() {
  return runSyncAction('Send results');
}

export async function chooseCustomer(customerName) {
  await pressControl('combobox', 'Customer');
  await typeText('Search', customerName);
  await pressButton(new RegExp(`^${customerName} \\(`));
}

/** Starts on any tab and ends on Scan. */
export async function startInspection(customerName, { memo = '' } = {}) {
  await openTab('Home');
  await pressButton('New inspection');
  await chooseCustomer(customerName);
  await typeText('Memo (optional)', memo);
  await pressButton('Start scanning');
  await screen.findByTestId('total-cases');
}

export async function scanByKeyboard(text) {
  const input = screen.getByTestId('keyboard-wedge-input');
  await act(async () => {
    fireEvent.changeText(input, text);
    fireEvent(input, 'submitEditing', { nativeEvent: { text } });
  });
}

/** Starts on Scan and ends on Summary. */
export async function closeInspection() {
  await pressButton('Finish');
  await pressButton('Close inspection');
  await confirmDialog('Close inspection');
  await screen.findByText('Closed');
}

/** Starts an inspection, scans `labels`, closes it and returns to Home. */
export async function completeInspection(customerName, labels) {
  await startInspection(customerName);
  for (const label of labels) {
    await scanByKeyboard(label);
  }
  await closeInspection();
  await pressButton('Done');
}
