import countBy from 'lodash/countBy';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { generateAnalysis } from '../functions/src/analysis/engine/generateAnalysis';
import type {
  LineWindow,
  WindowLine,
} from '../functions/src/analysis/engine/LineWindow';
import { listQuotes } from '../functions/src/analysis/templates';
import { importFile } from '../src/importing/importScript';
import { getSpokenText } from '../src/memory/lineText';
import { containsQuote, listLineWindows } from './analysis/lineWindows';

type Sample = ReturnType<typeof generateAnalysis> & { window: LineWindow };

function rejectScan(): Promise<never> {
  return Promise.reject(new Error('measure-analysis does not read scans'));
}

/** Analyses `lineCount` speeches at even intervals through the file. */
async function sampleFile(path: string, lineCount: number): Promise<Sample[]> {
  const { scenes, language } = await importFile(
    { name: basename(path), bytes: await readFile(path) },
    { recognizeImage: rejectScan, recognizePdfPage: rejectScan },
  );
  const windows = scenes
    .filter(({ isSupplementary }) => !isSupplementary)
    .flatMap(({ lines }) => listLineWindows(lines));
  const interval = Math.max(1, Math.floor(windows.length / lineCount));
  return windows
    .filter((_, index) => index % interval === interval - 1)
    .slice(0, lineCount)
    .map(window => ({ window, ...generateAnalysis(window, language) }));
}

function hasLineOrCueQuote({ window, questions }: Sample): boolean {
  const sources = [window.line, ...window.before.slice(0, 1)]
    .filter(({ kind }) => kind === 'dialogue')
    .map(({ text }) => getSpokenText(text));
  return questions
    .flatMap(({ text }) => listQuotes(text))
    .some(quote => sources.some(source => containsQuote(source, quote)));
}

function formatLine(line?: WindowLine): string {
  return line ? `${line.speakers.join(' & ')}: ${line.text}` : '';
}

function printSample({ window, questions, readings }: Sample): void {
  console.log(
    `  ${formatLine(window.before[0])}\n> ${formatLine(window.line)}`,
  );
  questions.forEach(({ topic, text }) => console.log(`    ${topic}: ${text}`));
  console.log(`    ${readings.map(({ action }) => action).join(' / ')}\n`);
}

function formatPercent(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}%`;
}

async function measureAnalysis(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: {
      lines: { type: 'string', default: '200' },
      print: { type: 'boolean' },
    },
  });
  const lineCount = Math.ceil(Number(values.lines) / paths.length);
  if (!Number.isFinite(lineCount) || lineCount < 1) {
    console.error(
      'Usage: npx tsx scripts/measure-analysis.ts [--lines COUNT] [--print] FILE...',
    );
    process.exitCode = 2;
    return;
  }
  const samples = (
    await Promise.all(paths.map(path => sampleFile(path, lineCount)))
  ).flat();
  if (values.print) {
    samples.forEach(printSample);
  }
  const questions = samples.flatMap(sample => sample.questions);
  const formCounts = Object.values(countBy(questions, ({ form }) => form));
  const quotingCount = samples.filter(hasLineOrCueQuote).length;
  console.log(`Analyses: ${samples.length}`);
  console.log(
    `Quoting the line or its cue: ${formatPercent(quotingCount, samples.length)}`,
  );
  console.log(`Question forms used: ${formCounts.length}`);
  console.log(
    `Most frequent form: ${formatPercent(Math.max(...formCounts), questions.length)} of questions`,
  );
}

void measureAnalysis();
