import type { Page } from '@playwright/test';
import { getButton, getText } from './app';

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
