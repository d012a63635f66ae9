import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import type { KeyValueStorage } from '../../device/DeviceServices';
import type { LocalRecords } from '../../models/localRecords';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { paginateRecords, type Page } from './paginateRecords';
import {
  FORMAT_VERSION,
  PAGE_KEY_PREFIX,
  parsePage,
  parseRoot,
  ROOT_KEY,
  toLocalRecords,
  toRecordLists,
  type RecordLists,
  type Root,
} from './storageFormat';

// AsyncStorage binds one SQL variable for each key, and Android 11 allows 999. A batch of pages is
// also parsed in one task.
const KEYS_PER_BATCH = 20;
const RECORDS_PER_SERIALIZATION_STEP = 5000;

export interface StoredState {
  records: LocalRecords;
}

/** Stores the records of a state as pages, and its other slices under the root key. */
export class PagedStorage {
  private readonly keysByPage = new WeakMap<Page, string>();
  private nextPageNumber = 0;
  private storedRoot: string | null = null;
  private storedLists: RecordLists = {};
  private storedPages: Record<string, Page[]> = {};
  private storedPageKeys = new Set<string>();
  private writeQueue = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves to undefined when nothing is stored. Rejects unless the whole state is readable. */
  async readState(): Promise<StoredState | undefined> {
    const keys = await this.storage.getAllKeys();
    const pageKeys = keys.filter(key => key.startsWith(PAGE_KEY_PREFIX));
    if (!keys.includes(ROOT_KEY) && pageKeys.length === 0) {
      return undefined;
    }
    this.storedRoot = await this.readRoot();
    const root = parseRoot(this.storedRoot);
    const pagesByKey = await this.readPages(Object.values(root.pageKeys).flat());

    this.nextPageNumber = root.nextPageNumber;
    this.storedPageKeys = new Set(pageKeys);
    this.storedPages = mapValues(root.pageKeys, listKeys => listKeys.map(key => pagesByKey[key]));
    this.storedLists = mapValues(this.storedPages, joinPages);
    return { ...root.slices, records: toLocalRecords(this.storedLists) };
  }

  /** Writes the changed pages and the root in one transaction, after all earlier writes. */
  writeState({ records, ...slices }: StoredState): Promise<void> {
    const write = this.writeQueue.then(() => this.writeChanges(toRecordLists(records), slices));
    this.writeQueue = write.catch(noop);
    return write;
  }

  private async readRoot(): Promise<string | null> {
    return (await this.storage.getMany([ROOT_KEY]))[ROOT_KEY];
  }

  private async readPages(keys: string[]): Promise<Record<string, Page>> {
    const pagesByKey: Record<string, Page> = {};
    for (const batch of chunk(keys, KEYS_PER_BATCH)) {
      const values = await this.storage.getMany(batch);
      for (const key of batch) {
        pagesByKey[key] = parsePage(key, values[key]);
        this.keysByPage.set(pagesByKey[key], key);
      }
    }
    return pagesByKey;
  }

  private async writeChanges(lists: RecordLists, slices: object): Promise<void> {
    const pages = mapValues(lists, (list, name) =>
      list === this.storedLists[name]
        ? this.storedPages[name]
        : paginateRecords(list, this.storedPages[name] ?? []),
    );
    const pageKeys = mapValues(pages, listPages => listPages.map(page => this.getPageKey(page)));
    const root: Root = {
      formatVersion: FORMAT_VERSION,
      nextPageNumber: this.nextPageNumber,
      pageKeys,
      slices,
    };
    await this.commitPages(JSON.stringify(root), Object.values(pages).flat());
    this.storedLists = lists;
    this.storedPages = pages;
    // The state is stored at this point. The next write repeats a failed removal.
    await this.removePagesExcept(new Set(Object.values(pageKeys).flat())).catch(noop);
  }

  private async commitPages(root: string, pages: Page[]): Promise<void> {
    // A new page has a new key, so an equal root means an equal state.
    if (root === this.storedRoot) {
      return;
    }
    const pageValues = await this.serializeNewPages(pages);
    // Another instance may have removed pages that this root names.
    if ((await this.readRoot()) !== this.storedRoot) {
      throw new Error(`write storage key=${ROOT_KEY}: changed by another instance`);
    }
    await this.storage.setMany({ ...pageValues, [ROOT_KEY]: root });
    this.storedRoot = root;
    Object.keys(pageValues).forEach(key => this.storedPageKeys.add(key));
  }

  /** Assigns an unused key to a new page, so a stored page is never overwritten. */
  private getPageKey(page: Page): string {
    const key = this.keysByPage.get(page) ?? `${PAGE_KEY_PREFIX}${this.nextPageNumber++}`;
    this.keysByPage.set(page, key);
    return key;
  }

  private async serializeNewPages(pages: Page[]): Promise<Record<string, string>> {
    const newPages = pages.filter(page => !this.storedPageKeys.has(this.getPageKey(page)));
    const values: Record<string, string> = {};
    let stepRecordCount = 0;
    for (const page of newPages) {
      values[this.getPageKey(page)] = JSON.stringify(page);
      stepRecordCount += page.length;
      if (stepRecordCount >= RECORDS_PER_SERIALIZATION_STEP) {
        stepRecordCount = 0;
        await yieldToEventLoop();
      }
    }
    return values;
  }

  private async removePagesExcept(usedKeys: Set<string>): Promise<void> {
    const unusedKeys = [...this.storedPageKeys].filter(key => !usedKeys.has(key));
    for (const batch of chunk(unusedKeys, KEYS_PER_BATCH)) {
      await this.storage.removeMany(batch);
      batch.forEach(key => this.storedPageKeys.delete(key));
    }
  }
}

function joinPages(pages: Page[]): readonly object[] {
  const emptyList: object[] = [];
  return Object.freeze(emptyList.concat(...pages));
}
