import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import { importFile, importText } from '../../../src/importing/importScript';
import { AppError } from '../../../src/types/errors';
import { parsedScriptSchema } from '../../../src/types/parsedScript';
import { printScreenplay } from '../../support/importing/conventions';
import { SCREENPLAY_WRITERS } from '../../support/importing/formats';
import { generatePlay } from '../../support/importing/generatePlay';

const RUN_COUNT = 120;
const TOKENS = [
  ...'\n\t ()[]{}<>\\*_.:,—@!#^/&"\0é😀',
  ...[
    '\n\n',
    '    ',
    'ANA',
    'BO',
    'Bo',
    'ACT I',
    'SCENE',
    'INT. ',
    'CHARACTERS',
    '(MORE)',
    "(CONT'D)",
    '12',
    '/*',
    '[[',
    'word',
  ],
  ...[
    '\\u-1',
    '\\bin99',
    '\\cell',
    '\\row',
    '\\li-99999',
    '</w:p>',
    '<w:tc>',
    '</w:tr>',
    '<text:s text:c="999999999"/>',
  ],
];

const mutationsArbitrary = fc.array(
  fc.record({
    position: fc.nat(),
    deleteCount: fc.nat(12),
    insertion: fc.constantFrom('', ...TOKENS),
  }),
  { minLength: 1, maxLength: 8 },
);

function mutateBytes(source: Uint8Array, mutations): Uint8Array {
  return mutations.reduce((bytes, { position, deleteCount, insertion }) => {
    const index = position % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from(insertion),
      bytes.subarray(index + deleteCount),
    ]);
  }, source);
}

async function expectScriptOrClearError(
  result: Promise<unknown>,
  canLibraryFail = false,
) {
  const outcome = await result.catch(error => error);
  if (!(outcome instanceof AppError)) {
    expect(parsedScriptSchema.safeParse(outcome).data).toEqual(outcome);
  } else if (!canLibraryFail) {
    expect(outcome.message).not.toMatch(/TypeError|RangeError/);
  }
}

const paragraphs = printScreenplay(generatePlay(1, 8));

test.each(Object.entries(SCREENPLAY_WRITERS))(
  'mutated %s bytes give a script or a clear error',
  async (format, writeFile) => {
    const source = writeFile(paragraphs);
    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, mutations =>
        expectScriptOrClearError(
          importFile({ name: 'script', bytes: mutateBytes(source, mutations) }),
          ['pdf', 'docx', 'odt'].includes(format),
        ),
      ),
      { seed: 1, numRuns: RUN_COUNT },
    );
  },
);

test.each(['docx', 'odt'])(
  'mutated XML in a %s file gives a script or a clear error',
  async format => {
    const entries = unzipSync(SCREENPLAY_WRITERS[format](paragraphs));
    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, mutations => {
        const bytes = zipSync(
          mapValues(
            entries,
            entry => new Uint8Array(mutateBytes(entry, mutations)),
          ),
        );
        return expectScriptOrClearError(importFile({ name: 'script', bytes }));
      }),
      { seed: 2, numRuns: RUN_COUNT },
    );
  },
);

test('any sequence of script syntax gives a script or a clear error', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          fc.constantFrom(...TOKENS),
          fc.constantFrom('\n', 'ANA', ': ', ' '),
        ),
        { maxLength: 60, size: 'max' },
      ),
      tokens => expectScriptOrClearError(importText(tokens.join(''))),
    ),
    { seed: 3, numRuns: RUN_COUNT * 5 },
  );
});
