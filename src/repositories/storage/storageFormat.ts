import isPlainObject from 'lodash/isPlainObject';
import type { LocalRecords } from '../../models/localRecords';
import type { Page } from './paginateRecords';

export const FORMAT_VERSION = 1;
export const ROOT_KEY = 'root';
export const PAGE_KEY_PREFIX = 'page:';

/** The value under ROOT_KEY. */
export interface Root {
  formatVersion: number;
  nextPageNumber: number;
  /** The keys of each list's pages, in order, by list name. */
  pageKeys: Record<string, string[]>;
  /** The persisted slices other than `records`. */
  slices: object;
}

/** Record lists by name. An entry list is named by its metric's id. */
export type RecordLists = Record<string, readonly object[]>;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`read storage: formatVersion=${formatVersion} is above ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

export function toRecordLists({ entriesByMetricId, ...otherLists }: LocalRecords): RecordLists {
  return { ...otherLists, ...entriesByMetricId };
}

export function toLocalRecords(lists: RecordLists): LocalRecords {
  const { metrics, chartConfigs, entryTombstones, ...entriesByMetricId } = lists;
  if (!metrics || !chartConfigs || !entryTombstones) {
    throw new Error('read storage: pageKeys lacks metrics, chartConfigs or entryTombstones');
  }
  return { metrics, chartConfigs, entryTombstones, entriesByMetricId } as LocalRecords;
}

export function parseRoot(value: string | null): Root {
  const root: Root | null = JSON.parse(value ?? 'null');
  if (root && root.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(root.formatVersion);
  }
  if (
    root?.formatVersion !== FORMAT_VERSION ||
    !Number.isInteger(root.nextPageNumber) ||
    !isPlainObject(root.pageKeys) ||
    !isPlainObject(root.slices)
  ) {
    throw new Error(`read storage key=${ROOT_KEY}: value is missing or malformed`);
  }
  return root;
}

export function parsePage(key: string, value: string | null): Page {
  const page: unknown = JSON.parse(value ?? 'null');
  if (!Array.isArray(page) || page.length === 0) {
    throw new Error(`read storage key=${key}: value is missing or not a non-empty array`);
  }
  return page;
}
