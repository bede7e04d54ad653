import { requireNativeModule } from 'expo';
import { lazy } from 'react';
import type { ImportDevices, PageRecognizer } from '../importDevices';
import { createIncomingSources } from './incomingSources';
import { mediaPicker } from './mediaPicker';
import { scriptFiles } from './scriptFiles';

export function createImportDevices(): ImportDevices {
  return {
    scriptFiles,
    incomingSources: createIncomingSources(),
    mediaPicker,
    // Implemented in modules/page-recognizer.
    pageRecognizer: requireNativeModule<PageRecognizer>('PageRecognizer'),
    PdfView: lazy(async () => ({
      default: (await import('./PdfView')).PdfView,
    })),
  };
}
