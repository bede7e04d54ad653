import {
  CachesDirectoryPath,
  downloadFile,
  uploadFiles,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { createLocalMediaStore } from '../../dev/phone/createLocalMediaStore';
import { createMediaDevices } from '../../src/device/native/createMediaDevices';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/reactNativeFs'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-video', () => 'Video');

const KEY = 'ana/takes/one.mp4';
const { openFileStore, shareSheet } = createMediaDevices();
const files = openFileStore('ana');

const readUri = uri => readFileSync(fileURLToPath(uri), 'utf8');

beforeEach(async () => {
  await files.clear();
  await files.writeText(KEY, 'video');
});

describe('the file store', () => {
  test('moves an encoded file URI over an existing key', async () => {
    const sourcePath = `${CachesDirectoryPath}/camera #1.mov`;
    await writeFile(sourcePath, 'retake');
    await files.moveIn(KEY, pathToFileURL(sourcePath).href);
    expect(await files.readText(KEY)).toBe('retake');
    expect(existsSync(sourcePath)).toBe(false);
  });

  test('round-trips bytes', async () => {
    await files.writeBytes(KEY, Uint8Array.of(0, 128, 255));
    expect([...(await files.readBytes(KEY))]).toEqual([0, 128, 255]);
  });

  test('lists sizes by key prefix', async () => {
    await files.writeText('ben/avatars/a.jpg', 'photo');
    expect(await files.listFiles('ana/ta')).toMatchObject([
      { key: KEY, sizeBytes: 5 },
    ]);
  });

  test('keeps accounts apart', async () => {
    expect(await openFileStore('ben').findFile(KEY)).toBeNull();
  });

  test('refuses a key with a relative path', async () => {
    await expect(files.findFile('../ben/ben/takes/one.mp4')).rejects.toThrow();
  });

  test("a refused download does not replace the key's file", async () => {
    downloadFile.mockImplementation(({ toFile }) => ({
      promise: writeFile(toFile, 'Not Found').then(() => ({ statusCode: 404 })),
    }));
    await expect(files.download(KEY, 'signed-url')).rejects.toMatchObject({
      code: 'media-missing',
    });
    expect(await files.readText(KEY)).toBe('video');
  });
});

describe('the share sheet', () => {
  test('shares a copy under the given name', async () => {
    Share.open.mockResolvedValue({ success: true });
    const { uri } = await files.findFile(KEY);
    await shareSheet.shareFiles([
      { uri, name: 'Нина_Act_1.mp4', mimeType: 'video/mp4' },
    ]);
    await files.deleteFile(KEY);

    const [url] = Share.open.mock.lastCall[0].urls;
    expect([basename(fileURLToPath(url)), readUri(url)]).toEqual([
      'Нина_Act_1.mp4',
      'video',
    ]);
  });

  test('a dismissal is no error', async () => {
    Share.open.mockResolvedValue({ success: false });
    expect(await shareSheet.shareText('Join us')).toBe('cancelled');
    expect(Share.open).toHaveBeenLastCalledWith({
      message: 'Join us',
      failOnCancel: false,
    });
  });
});

describe('the local MediaStore', () => {
  const mediaStore = createLocalMediaStore(async () => ({ url: 'signed-url' }));
  const putFile = async () =>
    mediaStore.put(KEY, await files.findFile(KEY), {
      signal: new AbortController().signal,
    });

  test('returns a URL that expires', async () => {
    uploadFiles.mockReturnValue({
      promise: Promise.resolve({ statusCode: 200 }),
    });
    await putFile();
    const url = await mediaStore.getUrl(KEY, 0.05);
    expect(readUri(url)).toBe('video');
    await waitFor(() => expect(existsSync(fileURLToPath(url))).toBe(false), {
      timeout: 30000,
    });
  });

  test("reports the host's refusal", async () => {
    uploadFiles.mockImplementation(() => ({
      promise: Promise.reject({ result: { statusCode: 413 } }),
    }));
    await expect(putFile()).rejects.toMatchObject({ code: 'media-refused' });
  });
});
