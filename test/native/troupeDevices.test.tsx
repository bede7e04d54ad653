import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { createTroupeDevices } from '../../src/device/native/createTroupeDevices';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView: 'CameraView',
}));

async function launchApp(initialUrl = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const devices = createTroupeDevices();
  await Linking.getInitialURL();
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return { ...devices, openUrl: url => listener({ url }) };
}

test('keeps the code of the link that launched the app', async () => {
  const { pendingInvite } = await launchApp('cuelight://join/K7MQ4XHD');
  expect(pendingInvite.getState().code).toBe('K7MQ4XHD');
});

test('keeps the code of a link that arrives while the app runs', async () => {
  const { pendingInvite, openUrl } = await launchApp();
  openUrl('cuelight://join/K7MQ4XHD');
  expect(pendingInvite.getState().code).toBe('K7MQ4XHD');
});

test('ignores a link that is no invite', async () => {
  const { pendingInvite } = await launchApp('file:///sides.pdf');
  expect(pendingInvite.getState()).toBeNull();
});

test('checks the camera permission without a prompt', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue({ granted: false });
  const { cameraPermission } = await launchApp();
  expect(await cameraPermission.isGranted()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports the text of a scanned QR code', async () => {
  const { QrScanner } = await launchApp();
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onError={jest.fn()} />);
  screen.root.props.onBarcodeScanned({
    type: 'qr',
    data: 'cuelight://join/K7MQ4XHD',
  });
  expect(onScan).toHaveBeenCalledWith('cuelight://join/K7MQ4XHD');
});
