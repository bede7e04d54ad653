import { getFileStore } from '../../../src/services/media/mediaStores';
import { planExport } from '../../../src/services/tape/exportPlan';
import { exportTakes } from '../../../src/services/tape/exportTakes';
import { groupTakesByScene } from '../../../src/services/tape/takeSections';
import { moveTrimEdge } from '../../../src/services/tape/trim';
import {
  createTapePhone,
  createTextUri,
  readTextUri,
  TAKE_DETAILS,
} from '../../support/takes';

const SEPARATE = { isJoined: false, slatePosition: 'first' };

function buildTake(id, fields = {}) {
  return { ...TAKE_DETAILS, id, isKept: true, discardedAt: null, ...fields };
}

function listTakeIds(groups) {
  return groups.map(({ takes }) => takes.map(({ id }) => id));
}

describe('planExport', () => {
  const slate = buildTake('slate', { sceneId: null });

  test('includes only kept takes', () => {
    const takes = [
      buildTake('kept'),
      buildTake('undecided', { isKept: false }),
      buildTake('discarded', { discardedAt: 1 }),
    ];
    expect(listTakeIds(planExport(takes, 'Ana', SEPARATE))).toEqual([['kept']]);
  });

  test.each([
    [true, 'first', [['slate', 'a', 'b']]],
    [true, 'last', [['a', 'b', 'slate']]],
    [false, 'last', [['a'], ['b'], ['slate']]],
  ])('isJoined %s, slate %s', (isJoined, slatePosition, expected) => {
    const takes = [buildTake('a'), slate, buildTake('b')];
    const files = planExport(takes, 'Ana', { isJoined, slatePosition });
    expect(listTakeIds(files)).toEqual(expected);
  });

  test.each([
    ['Ana McKay', 'MRS. DALE', 'ACT II', 'AnaMcKay_MrsDale_ActII.mp4'],
    ["Zoë O'Neil", 'Ben', 'INT./EXT. CAR', 'ZoëONeil_Ben_IntExtCar.mp4'],
    ['Анна', 'НИНА', '../Сад', 'Анна_Нина_Сад.mp4'],
    ['Ana', '', '🎭', 'Ana.mp4'],
  ])('names %s as %s in %s', (name, roleName, sceneHeading, expected) => {
    const takes = [buildTake('a', { roleName, sceneHeading })];
    expect(planExport(takes, name, SEPARATE)[0].name).toBe(expected);
  });

  test('gives every file its own name', () => {
    const takes = [slate, buildTake('a'), buildTake('b')];
    expect(planExport(takes, 'Ana', SEPARATE).map(({ name }) => name)).toEqual([
      'Ana_Ben_Slate.mp4',
      'Ana_Ben_OnTheQuay.mp4',
      'Ana_Ben_OnTheQuay_2.mp4',
    ]);
  });
});

test('takes are grouped in script order, then cut scenes, then slates', () => {
  const takes = [null, 'cut', 's2', 's1'].map(sceneId =>
    buildTake(sceneId ?? 'slate', { sceneId }),
  );
  const sections = groupTakesByScene(takes, [{ id: 's1' }, { id: 's2' }]);
  expect(listTakeIds(sections).flat()).toEqual(['s1', 's2', 'cut', 'slate']);
});

test.each([
  ['trimStartMs', -50, 0],
  ['trimStartMs', 9000, 5500],
  ['trimEndMs', 0, 2500],
  ['trimEndMs', 99999, 10000],
])('%s dragged to %d stops at %d', (edge, timeMs, expected) => {
  const trim = { trimStartMs: 2000, trimEndMs: 6000 };
  expect(moveTrimEdge(trim, edge, timeMs, 10000)[edge]).toBe(expected);
});

describe('exportTakes', () => {
  let session, take, render, sharedFiles, controller;

  beforeEach(async () => {
    const phone = createTapePhone();
    session = await phone.startSession();
    take = await phone.saveTake('original');
    controller = new AbortController();
    sharedFiles = [];
    render = jest.fn(async () => createTextUri('rendered'));
    phone.devices.videoEditor.render = render;
    phone.devices.shareSheet = {
      async shareFiles(files) {
        for (const { name, uri } of files) {
          sharedFiles.push({ name, content: await readTextUri(uri) });
        }
      },
    };
  });

  function runExport({ name = 'tape', maxSizeBytes = Infinity } = {}) {
    return exportTakes(session, [{ name, takes: [take] }], {
      maxSizeBytes,
      signal: controller.signal,
      onProgress: jest.fn(),
    });
  }

  async function expectOnlyOriginal() {
    const files = await getFileStore(session).listFiles('');
    const contents = files.map(({ uri }) => readTextUri(uri));
    expect(await Promise.all(contents)).toEqual(['original']);
  }

  test('makes a typed name safe', async () => {
    await runExport({ name: '../My tape: final?.MP4' });
    expect(sharedFiles).toEqual([
      { name: 'My_tape_final.mp4', content: 'rendered' },
    ]);
  });

  test('leaves only the unchanged original', async () => {
    await runExport();
    await expectOnlyOriginal();
  });

  test('keeps the original when rendering fails', async () => {
    render.mockRejectedValue(new Error('encoder failed'));
    await expect(runExport()).rejects.toMatchObject({ code: 'render-failed' });
    await expectOnlyOriginal();
  });

  test('shares nothing after a cancel', async () => {
    render.mockImplementation(async () => {
      controller.abort();
      return createTextUri('rendered');
    });
    await expect(runExport()).rejects.toThrow('aborted');
    expect(sharedFiles).toEqual([]);
    await expectOnlyOriginal();
  });

  test('meets the size limit with an encoder that overshoots by half', async () => {
    render.mockImplementation(async (_, { maxVideoBitrate }) =>
      createTextUri('x'.repeat((1.5 * maxVideoBitrate * 10) / 8)),
    );
    await runExport({ maxSizeBytes: 2e6 });
    expect(sharedFiles[0].content.length).toBeLessThanOrEqual(2e6);
  });

  test('refuses an impossible size limit without rendering', async () => {
    await expect(runExport({ maxSizeBytes: 2e5 })).rejects.toMatchObject({
      code: 'size-limit-too-low',
    });
    expect(render).not.toHaveBeenCalled();
  });
});
