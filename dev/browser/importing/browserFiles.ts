import type {
  FileSource,
  IncomingSources,
  ScriptFiles,
} from '../../../src/device/importDevices';
import { IncomingSourceQueue } from '../../../src/device/IncomingSourceQueue';

/** Resolves to an empty array when the user cancels. */
export function showFileChooser(
  attributes: Partial<
    Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>
  > = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...attributes });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function createFileSource(file: File): FileSource {
  return { kind: 'file', uri: URL.createObjectURL(file), name: file.name };
}

export const scriptFiles: ScriptFiles = {
  async pickFile() {
    const [file] = await showFileChooser();
    return file ? createFileSource(file) : null;
  },
  getFileSize: async uri => (await fetchBlob(uri)).size,
  createTemporaryCopy: async uri => URL.createObjectURL(await fetchBlob(uri)),
  readBytes: async uri =>
    new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  deleteTemporaryFile: uri => URL.revokeObjectURL(uri),
};

/** A file dropped on the page stands in for "Open in Cuelight". */
export function createDroppedFiles(): IncomingSources {
  const queue = new IncomingSourceQueue();
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    const file = event.dataTransfer?.files[0];
    if (file) {
      event.preventDefault();
      queue.enqueue(createFileSource(file));
    }
  });
  return queue;
}
