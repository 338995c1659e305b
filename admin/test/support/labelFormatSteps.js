import { getField } from './pageSteps.js';

/** Types `text` and Enter, as a keyboard wedge does. */
export async function scanSampleLabel(page, text) {
  await getField(page, 'Scan or paste a sample label').focus();
  await page.keyboard.type(`${text}\n`);
}

/** `position` is one-based. */
export function getCharacter(page, position) {
  return page.getByRole('option', { name: `Character ${position}:` });
}

export async function dragAcrossCharacters(page, firstPosition, lastPosition) {
  await getCharacter(page, firstPosition).hover();
  await page.mouse.down();
  await getCharacter(page, lastPosition).hover();
  await page.mouse.up();
}

export function waitForPreviewText(page, text) {
  return page
    .getByRole('region', { name: 'What a terminal will show' })
    .getByText(text)
    .waitFor();
}
