import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import isArrayBuffer from 'lodash/isArrayBuffer';
import { encodeBase64 } from '../../utils/encodeBase64';
import type { Schemas, Summary, Workbook } from './apiTypes';
import {
  isSaveResponse,
  isSummary,
  isWorkbook,
  isWorkbookList,
  parseRecordsResponse,
  parseResponse,
} from './responseParsers';
import { sendRequest, type RequestOptions } from './sendRequest';

/** The HTTP routes that need a token. Each method rejects with a BackupError. */
export class BackupClient {
  constructor(private readonly http: AxiosInstance, private readonly options?: RequestOptions) {}

  async logout(): Promise<void> {
    await this.send({ method: 'post', url: '/auth/logout' });
  }

  async deleteAccount(data: Schemas['DeleteAccountRequest']): Promise<void> {
    await this.send({ method: 'delete', url: '/account', data });
  }

  async saveData(data: Schemas['RecordSet']): Promise<Schemas['SaveResponse']> {
    return parseResponse(await this.send({ method: 'put', url: '/data', data }), isSaveResponse);
  }

  async restoreData(): Promise<Schemas['SyncResponse']> {
    return parseRecordsResponse(await this.send({ url: '/data' }));
  }

  async syncData(data: Schemas['SyncRequest']): Promise<Schemas['SyncResponse']> {
    return parseRecordsResponse(await this.send({ method: 'post', url: '/sync', data }));
  }

  async deleteData(): Promise<void> {
    await this.send({ method: 'delete', url: '/data' });
  }

  async getSummary(): Promise<Summary> {
    return parseResponse(await this.send({ url: '/data/summary' }), isSummary);
  }

  /** data: a WorkbookUpload. */
  async uploadWorkbook(data: FormData): Promise<Workbook> {
    const headers = { 'Content-Type': 'multipart/form-data' };
    const body = await this.send({ method: 'post', url: '/workbooks', data, headers });
    return parseResponse(body, isWorkbook);
  }

  async listWorkbooks(): Promise<Workbook[]> {
    return parseResponse(await this.send({ url: '/workbooks' }), isWorkbookList).workbooks;
  }

  /** Resolves to the file's content in base64. */
  async downloadWorkbook(id: string): Promise<string> {
    const body = await this.send({ url: `/workbooks/${id}`, responseType: 'arraybuffer' });
    return encodeBase64(parseResponse(body, isArrayBuffer));
  }

  async deleteWorkbook(id: string): Promise<void> {
    await this.send({ method: 'delete', url: `/workbooks/${id}` });
  }

  private send(config: AxiosRequestConfig): Promise<unknown> {
    return sendRequest(this.http, config, this.options);
  }
}
