import type { FileService, ShareSheet } from '../../src/device/DeviceServices';

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

export const browserFiles: FileService = {
  async writeFile(file, base64Content) {
    const blob = await fetchBlob(`data:${file.type};base64,${base64Content}`);
    return { ...file, uri: URL.createObjectURL(blob) };
  },
  async createFormData(fieldName, file) {
    const formData = new FormData();
    formData.append(fieldName, await fetchBlob(file.uri), file.name);
    return formData;
  },
};

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
