import { compress, merge, trim } from 'react-native-video-trim';
import { createVideoEditor } from '../../src/device/native/createVideoEditor';
import { toFilePath } from '../../src/device/native/filePaths';
import { eraseMp4Metadata } from '../../src/device/tape/eraseMp4Metadata';

const mockFiles = new Map();

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../src/device/tape/eraseMp4Metadata');
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: async () => undefined,
  unlink: async path => mockFiles.delete(path),
  stat: async path => mockFiles.get(path),
  async moveFile(source, target) {
    mockFiles.set(target, mockFiles.get(source));
    mockFiles.delete(source);
  },
}));
jest.mock('react-native-video-trim', () => ({
  trim: jest.fn(),
  merge: jest.fn(),
  compress: jest.fn(),
  cleanFiles: async () => 0,
  listFiles: async () => [],
  isValidFile: async () => ({ fileType: 'video', duration: 10000 }),
}));

const SLATE = { uri: 'file:///slate.mov', startMs: 0, endMs: 10000 };
const SCENE = { uri: 'file:///scene.mov', startMs: 1000, endMs: 5000 };

function readContent(uri) {
  return mockFiles.get(toFilePath(uri)).content;
}

/** Passes within one second get the same output path. */
function writeOutput(content) {
  const outputPath = '/trimmedVideo_1700000000.mp4';
  mockFiles.set(outputPath, { content, size: 4e6 });
  return { outputPath };
}

function createOptions(overrides = {}) {
  const { signal } = new AbortController();
  return { maxVideoBitrate: Infinity, signal, onProgress() {}, ...overrides };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  mockFiles.set('/slate.mov', { content: 'slate', size: 1e7 });
  mockFiles.set('/scene.mov', { content: 'scene', size: 1e7 });
  trim.mockImplementation(async uri => writeOutput(readContent(uri)));
  merge.mockImplementation(async uris =>
    writeOutput(uris.map(readContent).join()),
  );
  compress.mockImplementation(async () => writeOutput('compressed'));
});

test('trims precisely, with both times', async () => {
  await createVideoEditor().render([SCENE], createOptions());
  expect(trim).toHaveBeenCalledWith(SCENE.uri, {
    startTime: 1000,
    endTime: 5000,
    enablePreciseTrimming: true,
  });
});

test('erases the metadata of its output', async () => {
  await createVideoEditor().render([SCENE], createOptions());
  expect(eraseMp4Metadata).toHaveBeenCalledTimes(1);
});

test('joins clips whose passes share an output path', async () => {
  const uri = await createVideoEditor().render([SLATE, SCENE], createOptions());
  expect(readContent(uri)).toBe('slate,scene');
  expect(mockFiles.size).toBe(3);
});

test.each([
  [1e6, 'compressed'],
  [9e6, 'scene'],
])(
  'maxVideoBitrate %d gives the %s file',
  async (maxVideoBitrate, expected) => {
    const options = createOptions({ maxVideoBitrate });
    const uri = await createVideoEditor().render([SCENE], options);
    expect(readContent(uri)).toBe(expected);
  },
);

test('an abort starts no further pass and leaves no output', async () => {
  const controller = new AbortController();
  trim.mockImplementation(async () => {
    controller.abort();
    return writeOutput('cancelled');
  });
  const options = createOptions({ signal: controller.signal });
  await expect(
    createVideoEditor().render([SLATE, SCENE], options),
  ).rejects.toThrow('aborted');
  await new Promise(resolve => setTimeout(resolve));

  expect(trim).toHaveBeenCalledTimes(1);
  expect([...mockFiles.keys()]).toEqual(['/slate.mov', '/scene.mov']);
});
