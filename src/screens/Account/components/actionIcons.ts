export const ACTION_ICONS = {
  sync: 'sync',
  save: 'cloud-upload-outline',
  restore: 'cloud-download-outline',
  deleteData: 'cloud-remove-outline',
} as const;
