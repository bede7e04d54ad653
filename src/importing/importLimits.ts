const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  photoCount: 10,
  pdfPageCount: 1500,
  /** Lines or paragraphs in the source, before they are joined into speeches. */
  sourceLineCount: 300000,
  /** The uncompressed size of the parts read from a DOCX or ODT archive. */
  unpackedBytes: 50 * MEGABYTE,
  /** The depth of XML elements or RTF groups. */
  nestingDepth: 100,
} as const;
