const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const COMMENT = 0xfffe;
/** Exif and XMP (APP1), content credentials (APP11), IPTC (APP13) and comments can each hold a location. */
const METADATA_MARKERS = [0xffe1, 0xffeb, 0xffed, COMMENT];

/** Overwrites each metadata segment of an encoder's output with a blank comment, in place. */
export function eraseJpegMetadata(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint16(0) !== START_OF_IMAGE) {
    throw new Error('bytes does not start with a JPEG marker');
  }
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    if (METADATA_MARKERS.includes(view.getUint16(offset))) {
      view.setUint16(offset, COMMENT);
      bytes.fill(0, offset + 4, endOffset);
    }
    offset = endOffset;
  }
}
