import fc from 'fast-check';
import { toSafeFileName } from '../../../src/services/media/fileNames';

test.each([
  ['Ana Díaz_Viola_Act 2, scene 4', 'Ana_Díaz_Viola_Act_2_scene_4.mp4'],
  ["Mary-Kate O'Neill", 'Mary-Kate_ONeill.mp4'],
  ['../INT./EXT. CAR: "night"?', 'INT_EXT_CAR_night.mp4'],
  ['Slate.MP4 ', 'Slate.mp4'],
  ['Нина 桜', 'Нина_桜.mp4'],
  ['🎭 …', 'Cuelight.mp4'],
])('%j becomes %j', (text, expected) => {
  expect(toSafeFileName(text, 'mp4')).toBe(expected);
});

test('a long name fits in 255 bytes', () => {
  expect(
    Buffer.byteLength(toSafeFileName('桜'.repeat(500), 'mp4')),
  ).toBeLessThanOrEqual(255);
});

test('any text gives one path segment', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(toSafeFileName(text, 'mp4')).toMatch(/^[^\s./\\:*?"<>|%#]+\.mp4$/);
    }),
    { seed: 1 },
  );
});
