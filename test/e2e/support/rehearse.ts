import type { Page } from '@playwright/test';
import { SHORT_SCRIPT } from '../../support/scripts';
import { getButton, openNewScript } from './app';

/** Signs up, adds `script` and opens Rehearse on its first scene. Returns the script's id. */
export async function openRehearse(
  page: Page,
  script = SHORT_SCRIPT,
  roleName = 'Ben',
) {
  const { scriptId } = await openNewScript(page, script, roleName);
  await getButton(page, 'Rehearse').click();
  await getButton(page, 'Start').waitFor();
  return scriptId;
}

/** Its accessible name is the line, with "blank" for each hidden word. */
export function getCurrentLine(page: Page) {
  return page.getByTestId('current-line').getByRole('group');
}

export async function changeOptions(page: Page, change: () => Promise<void>) {
  await getButton(page, 'Rehearsal options').click();
  await change();
  await getButton(page, 'Close').click();
}
