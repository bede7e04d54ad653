import { requireNativeModule } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';
import type { ImportDevices, PageRecognizer } from '../importDevices';
import { createIncomingSources } from './incomingSources';
import { mediaPicker } from './mediaPicker';
import { scriptFiles } from './scriptFiles';

const VISION_NOTICE =
  'Reads Latin, Cyrillic, Chinese, Japanese and Korean print. Your pages never leave this phone.';
const ML_KIT_NOTICE =
  "Reads Latin, Chinese, Japanese, Korean and Devanagari print. Your pages never leave this phone; Google's text recognizer sends Google usage and device diagnostics.";

export function createImportDevices(): ImportDevices {
  return {
    scriptFiles,
    incomingSources: createIncomingSources(),
    mediaPicker,
    // Implemented in modules/page-recognizer.
    pageRecognizer: requireNativeModule<PageRecognizer>('PageRecognizer'),
    pageRecognizerNotice: Platform.OS === 'ios' ? VISION_NOTICE : ML_KIT_NOTICE,
    PdfView: lazy(async () => ({
      default: (await import('./PdfView')).PdfView,
    })),
  };
}
