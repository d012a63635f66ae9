// uuid needs crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName, serverUrl } from './app.json';
import { createNativeServices } from './src/device/native/createNativeServices';
import { createBackupService } from './src/repositories/backup/backupService';

const services = createNativeServices();
const backupService = createBackupService(serverUrl);

function NativeApp() {
  return <App services={services} backupService={backupService} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
