import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { createNativeDevices } from '../../src/device/native/createNativeDevices';
import { createKeychainPersistence } from '../../src/device/native/keychainPersistence';
import { withActivityReload } from '../../src/device/native/withActivityReload';
import { createServices } from '../../src/services/createServices';
import { createEmulatorClient } from '../emulators';
import { createBillingDevices } from './createBillingDevices';
import { createMediaDevices } from './createMediaDevices';

const firebase = createEmulatorClient(createKeychainPersistence());
const services = createServices(firebase, {
  ...createNativeDevices(),
  ...createMediaDevices(),
  ...createBillingDevices(),
});

registerRootComponent(withActivityReload(() => <App services={services} />));
