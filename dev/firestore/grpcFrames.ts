const HEADER_BYTE_COUNT = 5;
/** Above Firestore's 1 MiB document limit, so no intact message reaches it. */
const MAX_PAYLOAD_BYTE_COUNT = 2 * 1024 * 1024;

interface FrameSplit {
  frames: Buffer[];
  /** The start of a frame whose remaining bytes have not arrived. */
  remainder: Buffer;
  isCorrupt: boolean;
}

/** Splits an uncompressed gRPC stream into frames, up to the first corrupt one. */
export function splitGrpcFrames(bytes: Buffer): FrameSplit {
  const frames: Buffer[] = [];
  let remainder = bytes;
  while (remainder.length > HEADER_BYTE_COUNT) {
    const isCompressed = remainder.readUInt8(0) !== 0;
    const payloadByteCount = remainder.readUInt32BE(1);
    // No protobuf field has the tag 0, so that byte belongs to a second header.
    const firstTag = remainder.readUInt8(HEADER_BYTE_COUNT);
    if (
      isCompressed ||
      payloadByteCount > MAX_PAYLOAD_BYTE_COUNT ||
      firstTag === 0
    ) {
      return { frames, remainder, isCorrupt: true };
    }
    const frameByteCount = HEADER_BYTE_COUNT + payloadByteCount;
    if (remainder.length < frameByteCount) {
      break;
    }
    frames.push(remainder.subarray(0, frameByteCount));
    remainder = remainder.subarray(frameByteCount);
  }
  return { frames, remainder, isCorrupt: false };
}

export function getGrpcPayload(frame: Buffer): Buffer {
  return frame.subarray(HEADER_BYTE_COUNT);
}

export function createGrpcFrame(payload: Uint8Array): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.writeUInt32BE(payload.length, 1);
  return Buffer.concat([header, payload]);
}
