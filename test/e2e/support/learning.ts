import type { Page } from '@playwright/test';
import { SHORT_SCRIPT } from '../../support/scripts';
import {
  addScript,
  getButton,
  getText,
  openScript,
  startAsNewUser,
} from './app';

/** Signs up, adds `script` and opens it. Returns the login and the script's id. */
export async function openNewScript(
  page: Page,
  script = SHORT_SCRIPT,
  roleName = 'Ben',
) {
  const login = await startAsNewUser(page);
  const scriptId = await addScript(page, script, [roleName]);
  await openScript(page, script.title);
  return { ...login, scriptId };
}

/** Starts from the Script screen. */
export async function startTypedTest(page: Page) {
  await getButton(page, 'Test').click();
  await page.getByRole('radio', { name: 'Type my lines' }).click();
  await getButton(page, 'Start the test').click();
}

/** Answers the current line of a typed test, and dismisses any feedback. */
export async function typeAnswer(page: Page, answerText: string) {
  const field = page.getByRole('textbox', { name: 'Your line' });
  await field.fill(answerText);
  await getButton(page, 'Check').click();
  await page
    .getByRole('button', { name: 'Check', exact: true, disabled: false })
    .waitFor({ state: 'hidden' });
  const nextButton = getButton(page, /^(Next line|See my results)$/);
  if (await nextButton.isVisible()) {
    await nextButton.click();
  }
}

/** Goes from the Script screen to the result, with one answer for each line of the scene. */
export async function takeTypedTest(page: Page, answerTexts: string[]) {
  await startTypedTest(page);
  for (const answerText of answerTexts) {
    await typeAnswer(page, answerText);
  }
  await getText(page, /lines? held/).waitFor();
}
