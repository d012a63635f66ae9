import {
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import debounce from 'lodash/debounce';
import { BackupError } from './BackupError';
import { isErrorBody } from './responseParsers';

const INACTIVITY_TIMEOUT_MS = 15000;

export interface TransferProgress {
  direction: 'upload' | 'download';
  /** 0 to 1. Absent when the total size is unknown. */
  fraction?: number;
}

export interface RequestOptions {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
}

function toResponseError({ status, data }: AxiosResponse<unknown>): BackupError {
  if (isErrorBody(data)) {
    return new BackupError(data.code, data.message);
  }
  // The body of a proxy's error page or of a binary download is not an Error.
  if (status === 401) {
    return new BackupError('unauthorized');
  }
  if (status === 404) {
    return new BackupError('not_found');
  }
  return new BackupError(status >= 500 ? 'unreachable' : 'malformed_response');
}

/**
 * Resolves to the response body, or rejects with a BackupError. axios's own timeout limits the whole
 * request, which would abort a large backup on a slow link, so this one restarts on each progress event.
 */
export async function sendRequest(
  http: AxiosInstance,
  config: AxiosRequestConfig,
  { signal, onProgress }: RequestOptions = {},
): Promise<unknown> {
  if (signal?.aborted) {
    throw new BackupError('cancelled');
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const restartTimeout = debounce(abortRequest, INACTIVITY_TIMEOUT_MS);

  function reportProgress(direction: TransferProgress['direction'], event: AxiosProgressEvent) {
    restartTimeout();
    onProgress?.({ direction, fraction: event.progress });
  }

  signal?.addEventListener('abort', abortRequest);
  restartTimeout();
  try {
    const response = await http.request<unknown>({
      ...config,
      signal: controller.signal,
      onUploadProgress: event => reportProgress('upload', event),
      onDownloadProgress: event => reportProgress('download', event),
    });
    return response.data;
  } catch (error) {
    if (isAxiosError(error) && error.response) {
      throw toResponseError(error.response);
    }
    if (isCancel(error)) {
      throw new BackupError(signal?.aborted ? 'cancelled' : 'timeout');
    }
    throw new BackupError('unreachable');
  } finally {
    restartTimeout.cancel();
    signal?.removeEventListener('abort', abortRequest);
  }
}
