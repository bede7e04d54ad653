import { ImageManipulator } from 'expo-image-manipulator';
import { createFeedDevices } from '../../src/device/native/createFeedDevices';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])(
  'an image of %j is resized with %j, saved as JPEG and released',
  async (size, expectedResizeCalls) => {
    const image = {
      ...size,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({})),
    };
    const context = {
      resize: jest.fn().mockReturnThis(),
      renderAsync: jest.fn(async () => image),
      release: jest.fn(),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);

    await createFeedDevices().encodePhoto('file:///photo.heic', 2048);

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
    expect(image.saveAsync).toHaveBeenCalledWith(
      expect.objectContaining({ format: 'jpeg' }),
    );
    expect(image.release).toHaveBeenCalledTimes(
      context.renderAsync.mock.calls.length,
    );
    expect(context.release).toHaveBeenCalledTimes(1);
  },
);
