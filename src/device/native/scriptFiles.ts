import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import type { ScriptFiles } from '../importDevices';

/** iOS copies a picked file into the app container's tmp/, and an opened one into Documents/Inbox/. */
function isTemporaryFile(uri: string): boolean {
  const containerName = Paths.document.parentDirectory.name;
  return (
    uri.startsWith(Paths.cache.uri) ||
    uri.includes(`/${containerName}/tmp/`) ||
    uri.includes(`/${containerName}/Documents/Inbox/`)
  );
}

export const scriptFiles: ScriptFiles = {
  async pickFile() {
    // Final Draft and Fountain files have no registered MIME type to filter by.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    return asset ? { kind: 'file', uri: asset.uri, name: asset.name } : null;
  },

  getFileSize: async uri => new File(uri).size,

  async createTemporaryCopy(uri) {
    // On iOS, Image appends .png to a file URI that has no extension.
    const copy = new File(Paths.cache, `${randomUUID()}.import`);
    await new File(uri).copy(copy);
    return copy.uri;
  },

  readBytes: uri => new File(uri).bytes(),

  deleteTemporaryFile(uri) {
    const file = isTemporaryFile(uri) ? new File(uri) : null;
    if (file?.exists) {
      file.delete();
    }
  },
};
