import { waitUntilIdle } from './accessibility.js';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getLink(scope, name) {
  return scope.getByRole('link', { name, exact: true });
}

/** A select's list has the same label as its input, so this matches inputs only. */
export function getField(scope, label) {
  return scope
    .getByLabel(label, { exact: true })
    .and(scope.locator('input, textarea'));
}

/** Returns the table row that has a cell for each of `cellTexts`. */
export function getRow(page, ...cellTexts) {
  return cellTexts.reduce(
    (rows, name) =>
      rows.filter({ has: page.getByRole('cell', { name, exact: true }) }),
    page.getByRole('row'),
  );
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

export async function chooseOption(page, label, optionName) {
  await getField(page, label).click();
  await page.getByRole('option', { name: optionName }).click();
}

/** Clicks `buttonName`, and waits for the dialog's autofocus, which would redirect typed text. */
export async function openDialog(page, buttonName) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').and(page.locator(':focus-within')).waitFor();
}

/** Fills the open dialog, clicks `buttonName`, and waits until the dialog closes. */
export async function submitDialog(page, buttonName, valuesByLabel = {}) {
  const dialog = page.getByRole('dialog');
  await fillFields(dialog, valuesByLabel);
  await getButton(dialog, buttonName).click();
  await dialog.waitFor({ state: 'detached' });
}

/** Waits until the field `label` is invalid, and returns its accessible description. */
export function readFieldError(page, label) {
  return getField(page, label)
    .and(page.locator('[aria-invalid="true"]'))
    .evaluate(input =>
      input
        .getAttribute('aria-describedby')
        .split(/ +/)
        .map(id => document.getElementById(id).textContent)
        .join(' '),
    );
}

/** Waits until the table `name` has loaded, and returns the cell texts of each row. */
export async function readTable(page, name) {
  const table = page.getByRole('table', { name, exact: true });
  await table.waitFor();
  await waitUntilIdle(page);
  return table
    .locator('tbody tr')
    .evaluateAll(rows =>
      rows.map(row =>
        Array.from(row.cells, cell => cell.innerText.replace(/\s+/g, ' ')),
      ),
    );
}

/** Waits until a metric or a description list shows `value` for `label`. */
export function waitForDefinition(page, label, value) {
  return page
    .getByRole('term')
    .and(page.getByText(label, { exact: true }))
    .locator('..')
    .getByText(value, { exact: true })
    .waitFor();
}

export function chooseTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** `content` is a string or a Buffer. */
export function chooseFile(page, content) {
  return getField(page, 'File').setInputFiles({
    name: 'upload',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function pressKeys(page, keys) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

export function waitForHeading(page, name) {
  return page.getByRole('heading', { name, level: 1 }).waitFor();
}

export function waitForFocus(locator) {
  return locator.and(locator.page().locator(':focus')).waitFor();
}
