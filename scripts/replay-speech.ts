// Plays recorded recognizer output to the cue engine, and prints one JSON result a take.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { scoreLine } from '../src/memory/scoring';
import { replayTake, type Take } from '../test/support/speechReplay';

const USAGE =
  'Usage: npm run -s replay-speech -- FILE [--hold] [--language TAG]';

const timeSchema = z.number().min(0).max(3_600_000);
const takeSchema = z.object({
  line: z.string(),
  voiced: z.array(z.tuple([timeSchema, timeSchema])),
  partials: z.array(z.tuple([timeSchema, z.string()])),
});

function formatError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  return error instanceof Error ? error.message : String(error);
}

function readTakes(path: string): Take[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((row, index) => {
      const json = row.trim();
      try {
        return json === '' ? [] : [takeSchema.parse(JSON.parse(json))];
      } catch (error) {
        throw new Error(`${path}:${index + 1}: ${formatError(error)}`);
      }
    });
}

function replayFile(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      hold: { type: 'boolean', default: false },
      language: { type: 'string', default: 'en' },
    },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const { language, hold } = values;
  for (const take of readTakes(path)) {
    const cueMs = replayTake(take, { language, holdsForPauses: hold });
    const transcript = take.partials.at(-1)?.[1] ?? '';
    const { score } = scoreLine(take.line, transcript, {
      language,
      input: 'spoken',
    });
    console.log(JSON.stringify({ cueMs, score }));
  }
}

try {
  replayFile();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
