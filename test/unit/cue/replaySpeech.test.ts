import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DRIED_TAKE = JSON.stringify({
  line: 'Sit down. There is something that you should know about him.',
  voiced: [[500, 1200]],
  partials: [[1200, 'sit down']],
});

function runReplay(content, ...flags) {
  const directory = mkdtempSync(join(tmpdir(), 'replay-'));
  const path = join(directory, 'takes.jsonl');
  writeFileSync(path, content);
  const result = spawnSync(
    'npm',
    ['run', '-s', 'replay-speech', '--', path, ...flags],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return result;
}

test('prints the cue time and score of a take', () => {
  expect(JSON.parse(runReplay(DRIED_TAKE).stdout)).toEqual({
    cueMs: 2650,
    score: 18,
  });
});

test('--hold leaves an unfinished take without a cue', () => {
  expect(JSON.parse(runReplay(DRIED_TAKE, '--hold').stdout).cueMs).toBeNull();
});

test('names the row of an invalid take', () => {
  expect(runReplay(`${DRIED_TAKE}\n{"line": 3}`)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('takes.jsonl:2'),
  });
});
