import { registerRootComponent } from 'expo';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { createEmulatorClient } from '../emulators';
import { createBillingDevices } from './createBillingDevices';
import { createCallDevices } from './createCallDevices';
import { createCoreDevices } from './createCoreDevices';
import { createFeedDevices } from './createFeedDevices';
import { createImportDevices } from './createImportDevices';
import { createListenDevices } from './createListenDevices';
import { createMediaDevices } from './createMediaDevices';
import { createRecordingDevices } from './createRecordingDevices';
import { createSpeechDevices } from './createSpeechDevices';
import { createTapeDevices } from './createTapeDevices';
import { createTroupeDevices } from './createTroupeDevices';
import { installTestBridge } from './testBridge';

const firebase = createEmulatorClient(indexedDBLocalPersistence);
const services = createServices(firebase, {
  ...createCoreDevices(),
  ...createImportDevices(),
  ...createSpeechDevices(),
  ...createMediaDevices(),
  ...createRecordingDevices(),
  ...createListenDevices(),
  ...createBillingDevices(),
  ...createTapeDevices(),
  ...createTroupeDevices(),
  ...createCallDevices(),
  ...createFeedDevices(),
});
installTestBridge(services);

registerRootComponent(() => <App services={services} />);
