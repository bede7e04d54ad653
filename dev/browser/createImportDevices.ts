import { lazy } from 'react';
import type { ImportDevices } from '../../src/device/importDevices';
import { createDroppedFiles, scriptFiles } from './importing/browserFiles';
import { mediaPicker } from './importing/browserMediaPicker';
import { tesseractRecognizer } from './importing/tesseractRecognizer';

export function createImportDevices(): ImportDevices {
  return {
    scriptFiles,
    incomingSources: createDroppedFiles(),
    mediaPicker,
    pageRecognizer: tesseractRecognizer,
    pageRecognizerNotice:
      'Reads English print. Your pages never leave this browser.',
    PdfView: lazy(async () => ({
      default: (await import('./importing/CanvasPdfView')).CanvasPdfView,
    })),
  };
}
