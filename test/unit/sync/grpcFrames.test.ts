import { splitGrpcFrames } from '../../../dev/firestore/grpcFrames';

const HEADER = Buffer.from([0, 0, 0, 0, 6]);
const PAYLOAD = Buffer.from([18, 4, 8, 1, 16, 2]);
const FRAME = Buffer.concat([HEADER, PAYLOAD]);

test('a partial frame is kept as the remainder', () => {
  const partialFrame = FRAME.subarray(0, 7);
  expect(splitGrpcFrames(Buffer.concat([FRAME, partialFrame]))).toEqual({
    frames: [FRAME],
    remainder: partialFrame,
    isCorrupt: false,
  });
});

test.each([
  ['two headers in a row', [HEADER, HEADER, PAYLOAD, PAYLOAD]],
  ['a payload without a header', [PAYLOAD, FRAME]],
])('the frames end before %s', (_, corruptChunks) => {
  expect(
    splitGrpcFrames(Buffer.concat([FRAME, ...corruptChunks])),
  ).toMatchObject({ frames: [FRAME], isCorrupt: true });
});
