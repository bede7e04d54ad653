import { eraseMp4Metadata } from '../../../src/device/tape/eraseMp4Metadata';

const LOCATION = '+51.5072-000.1276/';

function buildBox(type, ...contents) {
  const box = Buffer.concat(
    ['size', type, ...contents].map(part => Buffer.from(part)),
  );
  box.writeUInt32BE(box.length);
  return box;
}

function buildExtendedBox(type, content) {
  const box = buildBox(type, Buffer.alloc(8), content);
  box.writeUInt32BE(1);
  box.writeBigUInt64BE(BigInt(box.length), 8);
  return box;
}

async function eraseMetadata(...boxes) {
  const file = Buffer.concat(boxes);
  await eraseMp4Metadata({
    sizeBytes: file.length,
    read: async (offset, length) => file.subarray(offset, offset + length),
    write: async (offset, bytes) => file.set(bytes, offset),
  });
  return file;
}

test.each([
  ['udta', buildBox],
  ['meta', buildExtendedBox],
])('only the %s box is replaced with padding', async (type, buildMediaBox) => {
  const media = buildMediaBox('mdat', 'frames that spell udta');
  const track = buildBox('trak', 'sample table');
  const padding = buildBox('free', Buffer.alloc(LOCATION.length));

  expect(
    await eraseMetadata(
      media,
      buildBox('moov', track, buildBox(type, LOCATION)),
    ),
  ).toEqual(Buffer.concat([media, buildBox('moov', track, padding)]));
});

test('a truncated file is rejected', async () => {
  const movie = buildBox('moov', buildBox('udta', LOCATION));
  await expect(eraseMetadata(movie.subarray(0, -1))).rejects.toThrow(
    'invalid size',
  );
});
