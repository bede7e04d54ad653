import {
  writeDocx,
  writeFdx,
  writeFountain,
  writeOdt,
  writeRtf,
} from './writeDocuments';
import { writePdf, writeText } from './writePages';

/** The formats that can hold any layout, by source type. */
export const LAYOUT_WRITERS = {
  text: writeText,
  docx: writeDocx,
  odt: writeOdt,
  rtf: writeRtf,
  pdf: writePdf,
};

export const SCREENPLAY_WRITERS = {
  ...LAYOUT_WRITERS,
  fdx: writeFdx,
  fountain: writeFountain,
};
