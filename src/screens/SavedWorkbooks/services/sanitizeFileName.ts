const MAX_BASE_NAME_LENGTH = 100;

/** Makes a name from the server safe as one path segment and in a file URI. */
export function sanitizeFileName(name: string): string {
  const baseName = name.replace(/\.xlsx$/i, '').replace(/[^\w-]+/g, '_');
  return `${baseName.slice(0, MAX_BASE_NAME_LENGTH) || '_'}.xlsx`;
}
