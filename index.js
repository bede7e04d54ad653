import { registerRootComponent } from 'expo';
import { App } from './App';
import { createNativeDevices } from './src/device/native/createNativeDevices';
import { createKeychainPersistence } from './src/device/native/keychainPersistence';
import { withActivityReload } from './src/device/native/withActivityReload';
import { MissingSettingsScreen } from './src/screens/MissingSettingsScreen';
import { readBuildSettings } from './src/services/backend/buildSettings';
import { createFirebaseClient } from './src/services/backend/firebaseClient';
import { createServices } from './src/services/createServices';

const { firebaseOptions, missingNames } = readBuildSettings();

if (missingNames.length > 0) {
  registerRootComponent(() => (
    <MissingSettingsScreen missingNames={missingNames} />
  ));
} else {
  const services = createServices(
    createFirebaseClient(firebaseOptions, createKeychainPersistence()),
    createNativeDevices(),
  );
  registerRootComponent(withActivityReload(() => <App services={services} />));
}
