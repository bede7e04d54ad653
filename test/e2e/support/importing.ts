import type { Page } from '@playwright/test';
import { expect, getButton } from './app';

interface UploadedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** One scene a page. Nora has 5 lines and Felix has 4. */
const SCREENPLAY_PAGES = [
  {
    heading: 'INT. LIGHTHOUSE - NIGHT',
    action: 'Rain on the glass. Nora winds the lamp by hand.',
    speeches: [
      ['NORA', 'You told me the boat left at six.'],
      ['FELIX', 'It did. I was not on it.'],
      ['NORA', 'Then who has my suitcase?'],
      ['FELIX', 'A very surprised fisherman.'],
      ['NORA', 'Get your coat.'],
    ],
  },
  {
    heading: 'EXT. HARBOUR - DAWN',
    action: 'They wait at the end of the pier, soaked through.',
    speeches: [
      ['FELIX', 'That could be him now.'],
      ['NORA', 'That is a seal.'],
      ['FELIX', 'He is wearing your scarf.'],
      ['NORA', 'It suits him better.'],
    ],
  },
];

function renderPageHtml({
  heading,
  action,
  speeches,
}: (typeof SCREENPLAY_PAGES)[number]) {
  const paragraphs = speeches.map(
    ([speaker, text]) =>
      `${' '.repeat(22)}${speaker}\n${' '.repeat(10)}${text}`,
  );
  const style =
    'margin: 0; padding: 1in 1in 0 1.5in; font: 12pt/1.2 Courier, monospace; break-after: page';
  return `<pre style="${style}">${[heading, action, ...paragraphs].join('\n\n')}</pre>`;
}

async function captureHtml(page: Page, html: string, format: 'pdf' | 'jpeg') {
  const paper = await page
    .context()
    .browser()!
    .newPage({
      viewport: { width: 816, height: 1056 },
      deviceScaleFactor: 2,
      isMobile: false,
      colorScheme: 'light',
    });
  await paper.setContent(`<body style="margin: 0">${html}</body>`);
  const buffer = await (format === 'pdf'
    ? paper.pdf({ format: 'Letter' })
    : paper.screenshot({ type: 'jpeg' }));
  await paper.close();
  return buffer;
}

async function createPdf(page: Page, html: string): Promise<UploadedFile> {
  const buffer = await captureHtml(page, html, 'pdf');
  return { name: 'The Lighthouse.pdf', mimeType: 'application/pdf', buffer };
}

export function createScriptPdf(page: Page) {
  return createPdf(page, SCREENPLAY_PAGES.map(renderPageHtml).join(''));
}

export async function createPagePhoto(
  page: Page,
  pageNumber: number,
): Promise<UploadedFile> {
  const html = renderPageHtml(SCREENPLAY_PAGES[pageNumber - 1]);
  const buffer = await captureHtml(page, html, 'jpeg');
  return { name: `page-${pageNumber}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** A PDF of page 1 with no text layer. */
export async function createScannedPdf(page: Page) {
  const { buffer } = await createPagePhoto(page, 1);
  const imageUrl = `data:image/jpeg;base64,${buffer.toString('base64')}`;
  return createPdf(
    page,
    `<img src="${imageUrl}" style="display: block; width: 8.4in">`,
  );
}

export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: UploadedFile[] | string[],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function openImport(page: Page) {
  await getButton(page, /^Import/)
    .first()
    .click();
}

/** Starts on Library, and ends while the file is being read. */
export async function startFileImport(page: Page, file: UploadedFile) {
  await openImport(page);
  await chooseFiles(page, /^Choose a file/, [file]);
}

/** Starts on Library, and ends while the text is being read. */
export async function startTextImport(page: Page, text: string) {
  await openImport(page);
  await getButton(page, /^Paste text/).click();
  await page.getByLabel('Script text').fill(text);
  await getButton(page, 'Continue').click();
}

export function getCharacterRow(page: Page, name: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${name},`, 'i') });
}

/** Imports "The Lighthouse" as Nora through the screens. Starts on Library and ends on Script. */
export async function importScriptPdf(page: Page) {
  await startFileImport(page, await createScriptPdf(page));
  await getCharacterRow(page, 'Nora').click();
  await getButton(page, 'Add to Library').click();
  await expect(getButton(page, 'Rehearse')).toBeVisible();
}
