import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBackupService } from '../src/repositories/backup/backupService';
import { trackPhoneFrame } from './phoneFrame';
import { getProfileName, seedProfile } from './profiles';
import { createBrowserServices } from './standIns/createBrowserServices';

const profileName = getProfileName(new URLSearchParams(location.search));
const services = createBrowserServices(`tallyline-${profileName}`);
await seedProfile(profileName, services.storage);
trackPhoneFrame();

createRoot(document.getElementById('root')!).render(
  <App services={services} backupService={createBackupService(`${location.origin}/api`)} />,
);
