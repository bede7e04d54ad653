import {
  constants,
  existsSync,
  mkdtempSync,
  promises as fs,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// react-native-fs on a real directory. As on iOS, a copy or a move never overwrites.
const container = mkdtempSync(join(tmpdir(), 'cuelight container '));

export const CachesDirectoryPath = container;
export const LibraryDirectoryPath = join(container, 'Library');
export const { readFile, writeFile, stat } = fs;
export const exists = async path => existsSync(path);
export const mkdir = path => fs.mkdir(path, { recursive: true });
export const unlink = path => fs.rm(path, { recursive: true });
export const copyFile = (source, target) =>
  fs.copyFile(source, target, constants.COPYFILE_EXCL);
export const moveFile = (source, target) =>
  copyFile(source, target).then(() => unlink(source));
export const getFSInfo = async () => ({ freeSpace: 10 ** 10 });
export const downloadFile = jest.fn();
export const uploadFiles = jest.fn();

export async function readDir(directory) {
  return Promise.all(
    (await fs.readdir(directory)).map(async name => {
      const path = join(directory, name);
      return Object.assign(await stat(path), { name, path });
    }),
  );
}

afterAll(() => rmSync(container, { recursive: true }));
