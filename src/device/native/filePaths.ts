import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** react-native-fs strips the scheme of a file URI, but does not decode it. */
export function toFilePath(uri: string): string {
  return isFileUri(uri)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Deletes a file or a directory tree, if it exists. */
export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}
