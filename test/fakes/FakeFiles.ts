import type { ExportFile, FileService } from '../../src/device/DeviceServices';
import { StorageFullError } from '../../src/device/StorageFullError';

export class FakeFiles implements FileService {
  readonly base64ContentByUri = new Map<string, string>();
  isFull = false;

  async writeFile(file: Omit<ExportFile, 'uri'>, base64Content: string): Promise<ExportFile> {
    if (this.isFull) {
      throw new StorageFullError(file.name);
    }
    const uri = `file:///exports/${file.name}`;
    this.base64ContentByUri.set(uri, base64Content);
    return { ...file, uri };
  }

  /** The part holds the file and its base64Content as JSON. */
  async createFormData(fieldName: string, file: ExportFile): Promise<FormData> {
    const formData = new FormData();
    formData.append(
      fieldName,
      JSON.stringify({ ...file, base64Content: this.base64ContentByUri.get(file.uri) }),
    );
    return formData;
  }
}
