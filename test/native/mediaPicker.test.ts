import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { CAMERA_DENIED_CODE } from '../../src/device/mediaPicker';
import { mediaPicker } from '../../src/device/native/mediaPicker';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO_OPTIONS = { maxPhotoSize: 3000 };
const requestPermission = Camera.requestCameraPermissionsAsync as jest.Mock;

beforeEach(() => {
  jest.useRealTimers();
  jest.resetAllMocks();
  requestPermission.mockResolvedValue({ granted: true });
});

test('the camera does not open without its permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });
  await expect(mediaPicker.takePhoto(PHOTO_OPTIONS)).rejects.toMatchObject({
    code: CAMERA_DENIED_CODE,
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('cancelling the camera resolves to null', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  expect(await mediaPicker.takePhoto(PHOTO_OPTIONS)).toBeNull();
});

test('an error code rejects with a user message', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(mediaPicker.takePhoto(PHOTO_OPTIONS)).rejects.toMatchObject({
    userMessage: "The camera isn't available. Choose a photo instead.",
  });
});

test('a gallery video is reported as a clip', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///a.mp4', type: 'video/mp4', fileSize: 9 }],
  });
  expect(
    await mediaPicker.pickFromGallery({
      ...PHOTO_OPTIONS,
      kind: 'any',
      maxCount: 1,
    }),
  ).toEqual([
    { kind: 'clip', uri: 'file:///a.mp4', mimeType: 'video/mp4', sizeBytes: 9 },
  ]);
});

test('iOS returns a selection only after the gallery has slid away', async () => {
  jest.useFakeTimers();
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [] });
  const onResult = jest.fn();
  void mediaPicker
    .pickFromGallery({ ...PHOTO_OPTIONS, kind: 'photo', maxCount: 1 })
    .then(onResult);
  await jest.advanceTimersByTimeAsync(500);
  expect(onResult).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onResult).toHaveBeenCalledWith([]);
});
