import type { ShareSheet } from '../../../src/device/mediaDevices';

const DOWNLOAD_URL_LIFETIME_MS = 60000;

function downloadBlob(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

/** Downloads what a phone would pass to its share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareFiles(files) {
    for (const { uri, name, mimeType } of files) {
      const blob = await (await fetch(uri)).blob();
      downloadBlob(new Blob([blob], { type: mimeType }), name);
    }
    return 'shared';
  },
  async shareText(text) {
    downloadBlob(new Blob([text], { type: 'text/plain' }), 'Cuelight.txt');
    return 'shared';
  },
};
