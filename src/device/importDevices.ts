import type { ComponentType } from 'react';
import type { OcrPage } from '../importing/ocrPage';
import type { Unsubscribe } from '../types/clock';
import type { MediaPicker } from './mediaPicker';

export interface FileSource {
  kind: 'file';
  uri: string;
  name: string;
}

export interface TextSource {
  kind: 'text';
  text: string;
}

export interface ScriptFiles {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<FileSource | null>;
  /** Returns the size in bytes without loading the file. */
  getFileSize(uri: string): Promise<number>;
  /** Returns the URI of a seekable private copy; another app's URI may be a stream. */
  createTemporaryCopy(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Does nothing unless `uri` names one of the app's own temporary files. */
  deleteTemporaryFile(uri: string): void;
}

export interface IncomingSources {
  /** Reports what other apps open in Cuelight, including what arrived while nothing was subscribed. */
  subscribe(listener: (source: FileSource | TextSource) => void): Unsubscribe;
}

/** On-device OCR. */
export interface PageRecognizer {
  recognizeImage(uri: string): Promise<OcrPage>;
  /** `pageNumber` is 1-based. */
  recognizePdfPage(uri: string, pageNumber: number): Promise<OcrPage>;
}

export interface PdfViewProps {
  uri: string;
  /** 1-based. */
  initialPageNumber: number;
  onError(): void;
}

export interface ImportDevices {
  scriptFiles: ScriptFiles;
  incomingSources: IncomingSources;
  mediaPicker: MediaPicker;
  pageRecognizer: PageRecognizer;
  /** Tells the user which alphabets `pageRecognizer` reads, and what it reports to its vendor. */
  pageRecognizerNotice: string;
  /** May suspend while its code loads. */
  PdfView: ComponentType<PdfViewProps>;
}
