import type { EncodedPhoto, FeedDevices } from '../../src/device/feedDevices';

async function encodePhoto(
  uri: string,
  maxSize: number,
): Promise<EncodedPhoto> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(scale * bitmap.width));
  const height = Math.max(1, Math.round(scale * bitmap.height));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), width, height };
}

export function createFeedDevices(): FeedDevices {
  return { encodePhoto };
}
