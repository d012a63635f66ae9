import type { KeyValueStorage } from '../src/device/DeviceServices';
import { seedStorage } from '../test/seedStorage';
import { generateDemoRecords } from './demo/generateDemoRecords';
import { generateLargeRecords } from './demo/generateLargeRecords';

const RECORD_GENERATORS = {
  demo: () => generateDemoRecords(Date.now()),
  large: () => generateLargeRecords({ now: Date.now(), entryCount: 100000, seed: 1 }),
};

/** Each profile has its own storage and keychain. */
type ProfileName = 'default' | keyof typeof RECORD_GENERATORS;

export function getProfileName(query: URLSearchParams): ProfileName {
  if (!query.has('demo')) {
    return 'default';
  }
  return query.get('demo') === 'large' ? 'large' : 'demo';
}

/** Writes a demo profile's records on first use, so that later edits survive a reload. */
export async function seedProfile(
  profileName: ProfileName,
  storage: KeyValueStorage,
): Promise<void> {
  if (profileName !== 'default' && (await storage.getAllKeys()).length === 0) {
    await seedStorage(storage, RECORD_GENERATORS[profileName]());
  }
}
