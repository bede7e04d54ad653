import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { createNativeDevices } from '../../src/device/native/createNativeDevices';
import { createKeychainPersistence } from '../../src/device/native/keychainPersistence';
import { createServices } from '../../src/services/createServices';
import { createEmulatorClient } from '../emulators';

const firebase = createEmulatorClient(createKeychainPersistence());
const services = createServices(firebase, {
  ...createNativeDevices(),
});

registerRootComponent(() => <App services={services} />);
