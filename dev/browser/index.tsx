import { registerRootComponent } from 'expo';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { createEmulatorClient } from '../emulators';
import { createCoreDevices } from './createCoreDevices';
import { createImportDevices } from './createImportDevices';
import { createSpeechDevices } from './createSpeechDevices';
import { installTestBridge } from './testBridge';

const firebase = createEmulatorClient(indexedDBLocalPersistence);
const services = createServices(firebase, {
  ...createCoreDevices(),
  ...createImportDevices(),
  ...createSpeechDevices(),
});
installTestBridge(services);

registerRootComponent(() => <App services={services} />);
