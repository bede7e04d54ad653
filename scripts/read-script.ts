import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { NodeTextRecognizer } from '../dev/ocr/NodeTextRecognizer';
import { importFile } from '../src/importing/importScript';
import { countValues } from '../src/importing/statistics';
import { getSpokenText } from '../src/memory/lineText';
import { AppError } from '../src/types/errors';
import type { ParsedScript } from '../src/types/parsedScript';

function summarizeScript({ title, language, scenes }: ParsedScript): object {
  const speeches = scenes
    .flatMap(scene => scene.lines)
    .filter(line => line.kind === 'dialogue');
  const lineCounts = countValues(speeches.flatMap(line => line.speakers));
  return {
    title,
    language,
    characters: [...lineCounts].map(([name, lineCount]) => ({
      name,
      lineCount,
    })),
    scenes: scenes
      .filter(scene => !scene.isSupplementary)
      .map(scene => scene.heading),
    speeches: speeches.map(line => ({
      speaker: line.speakers.join(' AND ').toUpperCase(),
      text: getSpokenText(line.text),
    })),
  };
}

async function readScript(
  path: string,
  recognizer: NodeTextRecognizer,
): Promise<object> {
  try {
    const bytes = await readFile(path);
    const script = await importFile(
      { name: basename(path), bytes },
      {
        recognizeImage: () => recognizer.recognizeImage(bytes),
        recognizePdfPage: pageNumber =>
          recognizer.recognizePdfPage(bytes, pageNumber),
      },
    );
    return summarizeScript(script);
  } catch (error) {
    process.exitCode = 1;
    return {
      error: error instanceof AppError ? error.userMessage : String(error),
    };
  }
}

async function printScripts(paths: readonly string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s read-script -- FILE...');
    process.exitCode = 2;
  }
  const recognizer = new NodeTextRecognizer();
  for (const path of paths) {
    console.log(JSON.stringify(await readScript(path, recognizer)));
  }
  await recognizer.terminate();
}

void printScripts(process.argv.slice(2));
