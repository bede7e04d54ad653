import { systemClock } from '../../../src/device/systemClock';
import { IMPORT_LIMITS } from '../../../src/importing/importLimits';
import {
  readSource,
  type ImportSource,
} from '../../../src/services/importing/readSource';

const FILE: ImportSource = { kind: 'file', uri: 'picked', name: 'sides.txt' };
const PHOTOS: ImportSource = {
  kind: 'photos',
  uris: ['first', 'second', 'third'],
};
const OCR_PAGE = {
  lines: [
    { text: 'Ana: Wait.', box: { left: 0, top: 0, width: 200, height: 20 } },
  ],
};

function createHarness() {
  const storedUris = new Set(['picked']);
  const scriptFiles = {
    pickFile: jest.fn(),
    getFileSize: jest.fn(async () => 100),
    createTemporaryCopy: jest.fn(async () => {
      storedUris.add('copy');
      return 'copy';
    }),
    readBytes: jest.fn(async () =>
      new TextEncoder().encode('Ana: Wait.\nBen: No.'),
    ),
    deleteTemporaryFile: (uri: string) => void storedUris.delete(uri),
  };
  const pageRecognizer = {
    recognizeImage: jest.fn(async () => OCR_PAGE),
    recognizePdfPage: jest.fn(),
  };
  const controller = new AbortController();
  const startReading = (source: ImportSource) =>
    readSource({ scriptFiles, pageRecognizer, clock: systemClock }, source, {
      signal: controller.signal,
      onProgress: () => {},
    });
  return { storedUris, scriptFiles, pageRecognizer, controller, startReading };
}

test('an oversized file is refused before it is copied', async () => {
  const { scriptFiles, startReading } = createHarness();
  scriptFiles.getFileSize.mockResolvedValue(IMPORT_LIMITS.fileBytes + 1);
  await expect(startReading(FILE)).rejects.toMatchObject({
    code: 'import-too-large',
  });
  expect(scriptFiles.createTemporaryCopy).not.toHaveBeenCalled();
});

test('a file that cannot be copied is reported as unavailable', async () => {
  const { scriptFiles, startReading } = createHarness();
  scriptFiles.createTemporaryCopy.mockRejectedValue(new Error('EACCES'));
  await expect(startReading(FILE)).rejects.toMatchObject({
    code: 'import-file-unavailable',
  });
});

test('the copy of a file lasts until the signal aborts', async () => {
  const { storedUris, controller, startReading } = createHarness();
  await startReading(FILE);
  expect([...storedUris]).toEqual(['copy']);
  controller.abort();
  expect([...storedUris]).toEqual([]);
});

test('aborting during the copy leaves no file', async () => {
  const { storedUris, controller, startReading } = createHarness();
  const reading = startReading(FILE);
  controller.abort();
  await expect(reading).rejects.toMatchObject({ code: 'import-cancelled' });
  expect([...storedUris]).toEqual([]);
});

test('aborting stops recognition after the current photo', async () => {
  const { pageRecognizer, controller, startReading } = createHarness();
  const reading = startReading(PHOTOS);
  controller.abort();
  await expect(reading).rejects.toMatchObject({ code: 'import-cancelled' });
  expect(pageRecognizer.recognizeImage).toHaveBeenCalledTimes(1);
});

test('a photo without text is named by its page number', async () => {
  const { pageRecognizer, startReading } = createHarness();
  pageRecognizer.recognizeImage
    .mockResolvedValueOnce(OCR_PAGE)
    .mockResolvedValueOnce({ lines: [] });
  await expect(startReading(PHOTOS)).rejects.toMatchObject({
    userMessage: expect.stringContaining('page 2'),
  });
});
