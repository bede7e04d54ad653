import { encode } from 'jpeg-js';
import piexif from 'piexifjs';

const PLACE_NAME = 'Drury Lane';
const ROTATED_CLOCKWISE = 6;

function createSegment(marker: number, text: string) {
  const header = Buffer.alloc(4);
  header.writeUint16BE(marker);
  header.writeUint16BE(2 + text.length, 2);
  return Buffer.concat([header, Buffer.from(text, 'binary')]);
}

/** A 40 × 20 JPEG that displays as 20 × 40, with a location in Exif, XMP, IPTC and a comment. */
export function createLocatedJpeg() {
  const data = Buffer.from(
    Array.from({ length: 4 * 40 * 20 }, (_, index) => index % 251),
  );
  const exif = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: ROTATED_CLOCKWISE },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: [
        [51, 1],
        [30, 1],
        [46, 1],
      ],
    },
  });
  const jpeg = Buffer.from(
    piexif.insert(
      exif,
      encode({ data, width: 40, height: 20 }).data.toString('binary'),
    ),
    'binary',
  );
  return Buffer.concat([
    jpeg.subarray(0, 2),
    createSegment(
      0xffe1,
      `http://ns.adobe.com/xap/1.0/\0<Location>${PLACE_NAME}</Location>`,
    ),
    createSegment(0xffed, `Photoshop 3.0\0${PLACE_NAME}`),
    createSegment(0xfffe, PLACE_NAME),
    jpeg.subarray(2),
  ]);
}

export function inspectJpegLocation(bytes: Uint8Array) {
  const binary = Buffer.from(bytes).toString('binary');
  return {
    hasCoordinates: Object.keys(piexif.load(binary).GPS).length > 0,
    hasPlaceName: binary.includes(PLACE_NAME),
  };
}
