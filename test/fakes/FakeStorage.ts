import type { KeyValueStorage } from '../../src/device/DeviceServices';

/** The size of Android's CursorWindow. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** The number of SQL variables in one statement on Android 11 and older. */
const MAX_KEYS_PER_CALL = 999;

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`too many SQL variables: keyCount=${keys.length}`);
  }
}

function assertValueSize(key: string, value: string): void {
  const byteCount = new Blob([value]).size;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`row too big for CursorWindow: key=${key} byteCount=${byteCount}`);
  }
}

/** In-memory storage with the limits of AsyncStorage on Android. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The keys of each successful setMany call. */
  readonly writtenKeys: string[][] = [];
  readDelayMs = 0;
  writeDelayMs = 0;
  failsReads = false;
  failsWrites = false;
  failsRemovals = false;

  async getAllKeys(): Promise<string[]> {
    await simulateCall('getAllKeys', this.readDelayMs, this.failsReads);
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await simulateCall('getMany', this.readDelayMs, this.failsReads);
    assertKeyCount(keys);
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(values: Record<string, string>): Promise<void> {
    await simulateCall('setMany', this.writeDelayMs, this.failsWrites);
    const keys = Object.keys(values);
    assertKeyCount(keys);
    keys.forEach(key => assertValueSize(key, values[key]));
    keys.forEach(key => this.values.set(key, values[key]));
    this.writtenKeys.push(keys);
  }

  async removeMany(keys: string[]): Promise<void> {
    await simulateCall('removeMany', this.writeDelayMs, this.failsRemovals);
    assertKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }
}

async function simulateCall(method: string, delayMs: number, fails: boolean): Promise<void> {
  if (delayMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
  if (fails) {
    throw new Error(`${method}: simulated storage failure`);
  }
}
