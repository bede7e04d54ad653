import { getCueExcerpt } from '../../../src/rehearsal/cueExcerpt';
import { estimateDurationMs } from '../../../src/rehearsal/lineDuration';
import {
  buildRunningOrder,
  findNextOwnScene,
  findStepIndex,
  type Selection,
} from '../../../src/rehearsal/runningOrder';
import { buildContent } from '../../support/rehearsal';

const content = buildContent({
  first: [
    'Dawn.',
    'Ana: One.',
    'Cy: Two. That was long ago. And nobody has asked me about it since.',
    'Me: Three [quietly] times.',
    'Ana: [Shrugs.]',
    'Ana: Four.',
  ],
  second: ['Cy: Five.'],
  third: ['Me: Six.', 'Ana: Seven.'],
});

function listLineIds(selection: Selection) {
  return buildRunningOrder(content, ['Me'], selection).map(
    step => step.line.id,
  );
}

test.each<[string, Selection, string[]]>([
  ['a scene', { sceneId: 'first' }, ['One', 'Two', 'Three', 'Four']],
  [
    'a range of scenes',
    { sceneId: 'second', lastSceneId: 'third' },
    ['Five', 'Six', 'Seven'],
  ],
  [
    'a range of lines chosen backwards',
    { sceneId: 'first', firstLineId: 'Three', lastLineId: 'Two' },
    ['Two', 'Three'],
  ],
  [
    'a range whose last line was cut',
    { sceneId: 'first', firstLineId: 'Three', lastLineId: 'cut' },
    ['Three', 'Four'],
  ],
  ['a scene that was cut', { sceneId: 'cut' }, []],
  [
    'given lines, each with a cue from its own scene',
    { lineIds: ['Six', 'Three'] },
    ['Two', 'Three', 'Six'],
  ],
])('selects %s', (_, selection, expectedIds) => {
  expect(listLineIds(selection)).toEqual(expectedIds);
});

const steps = buildRunningOrder(content, ['Me'], { sceneId: 'first' });

test('directions are never spoken', () => {
  expect(steps[2].spokenText).toBe('Three times.');
});

test('a wordless speech leads in to the next step', () => {
  expect(findStepIndex(steps, 'Shrugs')).toBe(3);
});

test('a joint speech that includes my character is mine', () => {
  const jointContent = buildContent({ scene: ['Ana: Both.', 'Me: Alone.'] });
  jointContent.lines[0].characterIds.push('Me');
  expect(
    buildRunningOrder(jointContent, ['Me'], { sceneId: 'scene' })[0],
  ).toMatchObject({ speakerName: 'Ana & Me', isMine: true });
});

test('cue to cue keeps my lines and the end of each cue', () => {
  expect(
    buildRunningOrder(
      content,
      ['Me'],
      { sceneId: 'first' },
      { isCueToCue: true },
    ),
  ).toMatchObject([
    { spokenText: 'And nobody has asked me about it since.', isExcerpt: true },
    { spokenText: 'Three times.', isExcerpt: false },
  ]);
});

test('the next scene skips those in which I have no lines', () => {
  expect(findNextOwnScene(content, ['Me'], 'first')?.id).toBe('third');
});

test.each([
  ['a short speech whole', 'Yes. No.', 'Yes. No.'],
  [
    'more than a very short last sentence',
    'Stop. I have waited here all morning. Well?',
    'I have waited here all morning. Well?',
  ],
  [
    'the last clause of a long sentence',
    `${'and on '.repeat(30)}it went, until the lamps were all put out.`,
    'until the lamps were all put out.',
  ],
])('a cue excerpt keeps %s', (_, text, expected) => {
  expect(getCueExcerpt(text)).toBe(expected);
});

test('a duration estimate adds written pauses to 150 words a minute', () => {
  expect(estimateDurationMs('Well… [Pause.] I [sits] do.', 'en')).toBe(3200);
});
