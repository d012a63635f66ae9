export const app = {
  tabs: { Metrics: 'Metrics', Journal: 'Journal', Combine: 'Combine', Settings: 'Settings' },
  loading: 'Opening your data',
  readFailed: {
    title: 'Couldn’t open your data',
    message:
      'Nothing has been changed or deleted. Try again, or restart your phone if this keeps happening.',
  },
  newerFormat: {
    title: 'Update Tallyline',
    message:
      'Your data was saved by a newer version of the app. It is untouched, and opens again once you update.',
  },
  writeFailed: 'Your latest changes aren’t saved yet. Check that your phone has free space.',
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your data is safe on this phone.',
    action: 'Back to Metrics',
  },
};
