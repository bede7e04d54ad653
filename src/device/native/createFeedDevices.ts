import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { EncodedPhoto, FeedDevices } from '../feedDevices';

async function encodePhoto(
  uri: string,
  maxSize: number,
): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxSize) {
      image.release();
      image = await context
        .resize(width > height ? { width: maxSize } : { height: maxSize })
        .renderAsync();
    }
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

export function createFeedDevices(): FeedDevices {
  return { encodePhoto };
}
