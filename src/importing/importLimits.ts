const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  photoCount: 10,
  pdfPageCount: 1500,
  /** The uncompressed size of the parts read from a DOCX or ODT archive. */
  unpackedBytes: 50 * MEGABYTE,
  /** The depth of XML elements or RTF groups. */
  nestingDepth: 100,
} as const;
