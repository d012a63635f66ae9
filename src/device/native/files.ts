import {
  CachesDirectoryPath,
  getFSInfo,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { MS_PER_HOUR } from '../../utils/time';
import type { FileService } from '../DeviceServices';
import { StorageFullError } from '../StorageFullError';

// android/app/src/main/res/xml/share_download_paths.xml exposes this directory to the share sheet.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
// The app that received a file may still be reading it after the share sheet has closed.
const EXPORT_RETENTION_MS = MS_PER_HOUR;
// File systems refuse writes before the free space that they report reaches 0.
const RESERVED_BYTE_COUNT = 50 * 1024 * 1024;

async function removeExpiredExports(): Promise<void> {
  const oldestRetainedTime = Date.now() - EXPORT_RETENTION_MS;
  for (const { path, mtime } of await readDir(EXPORT_DIRECTORY)) {
    if (!mtime || mtime.getTime() < oldestRetainedTime) {
      await unlink(path);
    }
  }
}

/** Android names ENOSPC in the message. iOS reports every failed write as ENOENT. */
async function isStorageFull(writeError: unknown, byteCount: number): Promise<boolean> {
  if (writeError instanceof Error && writeError.message.includes('ENOSPC')) {
    return true;
  }
  const { freeSpace } = await getFSInfo();
  return freeSpace < byteCount + RESERVED_BYTE_COUNT;
}

export const files: FileService = {
  async writeFile(file, base64Content) {
    const baseName = file.name.replace(/\//g, '_');
    try {
      await mkdir(EXPORT_DIRECTORY);
      await removeExpiredExports();
      await writeFile(`${EXPORT_DIRECTORY}/${baseName}`, base64Content, 'base64');
    } catch (error) {
      const byteCount = (base64Content.length * 3) / 4;
      throw (await isStorageFull(error, byteCount)) ? new StorageFullError(file.name) : error;
    }
    return { ...file, uri: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(baseName)}` };
  },

  async createFormData(fieldName, file) {
    const formData = new FormData();
    formData.append(fieldName, file);
    return formData;
  },
};
