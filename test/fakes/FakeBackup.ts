import mapValues from 'lodash/mapValues';
import type { Summary } from '../../src/repositories/backup/apiTypes';

const TABLE_NAMES = ['metrics', 'entries', 'chartConfigs'] as const;
type TableName = (typeof TABLE_NAMES)[number];

interface StoredRecord {
  id: string;
  metricId?: string;
  updatedAt: string;
  deleted?: boolean;
}

export type StoredRecordSet = Record<TableName, StoredRecord[]>;

interface Row {
  record: StoredRecord;
  revision: number;
}

function isNewer(record: StoredRecord, stored: StoredRecord): boolean {
  if (record.updatedAt === stored.updatedAt) {
    return record.deleted === true && !stored.deleted;
  }
  return record.updatedAt > stored.updatedAt;
}

/** One user's records, merged by the server's sync rules. */
export class FakeBackup {
  private readonly tables: Record<TableName, Map<string, Row>> = {
    metrics: new Map(),
    entries: new Map(),
    chartConfigs: new Map(),
  };
  private revision = 0;
  private oldestValidRevision = 0;
  private savedAt: string | null = null;

  getSummary(): Summary {
    const { metrics, entries, savedAt, cursor } = this.restoreData();
    return { savedAt, cursor, metricCount: metrics.length, entryCount: entries.length };
  }

  isCursorExpired(cursor: string): boolean {
    return Number(cursor) < this.oldestValidRevision;
  }

  restoreData() {
    return this.buildResponse(row => !row.record.deleted);
  }

  saveData(upload: Partial<StoredRecordSet>) {
    this.removeRows(row => !row.record.deleted);
    for (const name of TABLE_NAMES) {
      upload[name]?.forEach(record => this.storeRecord(name, record));
    }
    return { savedAt: this.savedAt, cursor: String(this.revision) };
  }

  deleteData(): void {
    this.removeRows(() => true);
    this.savedAt = null;
  }

  syncData({ cursor, ...upload }: Partial<StoredRecordSet> & { cursor?: string }) {
    const winners = new Set<StoredRecord>();
    const losersById = new Map<string | undefined, StoredRecord>();
    for (const name of TABLE_NAMES) {
      for (const record of upload[name] ?? []) {
        const stored = this.tables[name].get(record.id)?.record;
        if (stored && !isNewer(record, stored)) {
          losersById.set(record.id, record);
        } else {
          winners.add(record);
          this.storeRecord(name, record);
        }
      }
    }
    return this.buildResponse(
      ({ record, revision }) =>
        cursor === undefined ||
        (revision > Number(cursor) && !winners.has(record)) ||
        losersById.has(record.id) ||
        losersById.get(record.metricId)?.deleted === true,
    );
  }

  private storeRecord(name: TableName, record: StoredRecord): void {
    const isRevivedMetric = this.isMetricDeleted(record.id) && !record.deleted;
    this.revision++;
    this.savedAt = new Date().toISOString();
    this.tables[name].set(record.id, { record, revision: this.revision });
    if (isRevivedMetric) {
      [...this.tables.entries.values(), ...this.tables.chartConfigs.values()]
        .filter(row => row.record.metricId === record.id)
        .forEach(row => (row.revision = this.revision));
    }
  }

  private removeRows(isRemoved: (row: Row) => boolean): void {
    for (const table of Object.values(this.tables)) {
      [...table.values()].filter(isRemoved).forEach(row => table.delete(row.record.id));
    }
    this.oldestValidRevision = ++this.revision;
  }

  private isMetricDeleted(metricId = ''): boolean {
    return this.tables.metrics.get(metricId)?.record.deleted === true;
  }

  private buildResponse(isIncluded: (row: Row) => boolean) {
    const recordSet = mapValues(this.tables, table =>
      [...table.values()]
        .filter(isIncluded)
        .map(row => row.record)
        .filter(record => record.deleted || !this.isMetricDeleted(record.metricId)),
    );
    return { ...recordSet, savedAt: this.savedAt, cursor: String(this.revision) };
  }
}
