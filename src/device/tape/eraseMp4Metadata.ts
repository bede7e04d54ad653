const HEADER_LENGTH = 8;
const EXTENDED_HEADER_LENGTH = 16;
const TYPE_OFFSET = 4;
const METADATA_BOX_TYPES = ['udta', 'meta'];

interface RandomAccessFile {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  write(offset: number, bytes: Uint8Array): Promise<void>;
}

interface Box {
  type: string;
  offset: number;
  contentOffset: number;
  endOffset: number;
}

async function listBoxes(
  file: RandomAccessFile,
  startOffset: number,
  endOffset: number,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = startOffset;
  while (offset + HEADER_LENGTH <= endOffset) {
    const header = await file.read(
      offset,
      Math.min(EXTENDED_HEADER_LENGTH, endOffset - offset),
    );
    const view = new DataView(header.buffer, header.byteOffset);
    // Size 1 means that a 64-bit size follows; size 0, that the box fills its parent.
    const isExtended = view.getUint32(0) === 1;
    const size = isExtended
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : view.getUint32(0) || endOffset - offset;
    if (size < HEADER_LENGTH || offset + size > endOffset) {
      throw new Error(`MP4 box at offset ${offset} has invalid size ${size}`);
    }
    boxes.push({
      type: String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_LENGTH)),
      offset,
      contentOffset:
        offset + (isExtended ? EXTENDED_HEADER_LENGTH : HEADER_LENGTH),
      endOffset: offset + size,
    });
    offset += size;
  }
  return boxes;
}

/** Overwrites the movie's metadata, location included, with padding of the same size. */
export async function eraseMp4Metadata(file: RandomAccessFile): Promise<void> {
  const topLevelBoxes = await listBoxes(file, 0, file.sizeBytes);
  const movie = topLevelBoxes.find(({ type }) => type === 'moov');
  if (!movie) {
    throw new Error('MP4 file has no moov box');
  }
  const boxes = await listBoxes(file, movie.contentOffset, movie.endOffset);
  for (const { type, offset, contentOffset, endOffset } of boxes) {
    if (METADATA_BOX_TYPES.includes(type)) {
      await file.write(offset + TYPE_OFFSET, new TextEncoder().encode('free'));
      await file.write(
        contentOffset,
        new Uint8Array(endOffset - contentOffset),
      );
    }
  }
}
