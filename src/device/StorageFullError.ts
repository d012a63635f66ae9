export class StorageFullError extends Error {
  constructor(fileName: string) {
    super(`write file name=${fileName}: no space left on device`);
    this.name = 'StorageFullError';
  }
}
