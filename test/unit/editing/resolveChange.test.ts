import { resolveChange } from '../../../functions/src/scripts/resolveChange';

const EDITOR = { editorId: 'ben', ownerId: 'owner' };
const EDITED_BY_ANA = {
  version: 2,
  isDeleted: false,
  text: 'By Ana',
  textAuthorId: 'ana',
  textVersion: 2,
};

function createChange(baseVersion, fields, baseText?) {
  return { target: 'lines', id: 'l1', baseVersion, baseText, fields };
}

test('an edit on the current version is not a conflict', () => {
  expect(
    resolveChange(createChange(2, { text: 'By Ben' }), EDITED_BY_ANA, EDITOR)
      .revision.reason,
  ).toBe('replaced');
});

test('an edit on an older version wins, and reports the displaced text to its author', () => {
  expect(
    resolveChange(createChange(1, { text: 'By Ben' }), EDITED_BY_ANA, EDITOR),
  ).toMatchObject({
    fields: { text: 'By Ben', version: 3 },
    revision: {
      reason: 'conflict',
      text: 'By Ana',
      authorId: 'ana',
      editorId: 'ben',
    },
  });
});

test('a matching version with another baseText is a conflict', () => {
  expect(
    resolveChange(
      createChange(2, { text: 'By Ben' }, 'Original'),
      EDITED_BY_ANA,
      EDITOR,
    ).revision.reason,
  ).toBe('conflict');
});

test('an edit to a cut line is kept as a revision only', () => {
  const cutLine = { ...EDITED_BY_ANA, isDeleted: true, deletedBy: 'ana' };

  expect(
    resolveChange(createChange(2, { text: 'By Ben' }), cutLine, EDITOR),
  ).toEqual({
    fields: null,
    revision: {
      reason: 'cut',
      text: 'By Ben',
      authorId: 'ben',
      editorId: 'ana',
    },
  });
});

test('a cut of text that the editor had not seen reports it to its author', () => {
  expect(
    resolveChange(createChange(1, { isDeleted: true }), EDITED_BY_ANA, EDITOR)
      .revision,
  ).toMatchObject({ reason: 'cut', authorId: 'ana' });
});
