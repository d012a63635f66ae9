import type { Schemas } from './apiTypes';

/** Failures that the app detects itself. */
type ClientErrorCode =
  | 'cancelled'
  | 'timeout'
  | 'unreachable'
  | 'malformed_response'
  | 'empty_device'
  | 'empty_backup'
  | 'concurrent_edit';

export type BackupErrorCode = ClientErrorCode | Schemas['ErrorCode'];

export class BackupError extends Error {
  /** serverMessage: the text for the user in the server's error response. */
  constructor(readonly code: BackupErrorCode, readonly serverMessage?: string) {
    super(`backup request failed: code=${code}`);
    this.name = 'BackupError';
  }
}

export function hasErrorCode(error: unknown, ...codes: BackupErrorCode[]): boolean {
  return error instanceof BackupError && codes.includes(error.code);
}
