export const savedWorkbooks = {
  title: 'Saved workbooks',
  loading: 'Loading workbooks',
  details: '{{timestamp}} · {{size}}',
  kilobytes: '{{size}}\u00a0KB',
  megabytes: '{{size}}\u00a0MB',
  usage: '{{usedCount}} of {{maxCount}} workbooks kept on the server',
  empty: {
    title: 'No saved workbooks',
    message:
      'When you export to Excel, you can keep a copy here and open it on any of your devices.',
    action: 'Export to Excel',
  },
  signInRequired: 'Sign in to see the workbooks kept with your backup.',
  offline: 'Saved workbooks are on the server. They’ll show here once you’re back online.',
  loadFailed: 'Couldn’t load workbooks',
  share: { label: 'Share', running: 'Getting the workbook…', failed: 'Couldn’t share' },
  delete: {
    confirmTitle: 'Delete this workbook?',
    confirmMessage: '{{name}} will be removed from the server. Your metrics and entries stay.',
    confirm: 'Delete workbook',
    running: 'Deleting…',
    failed: 'Couldn’t delete',
    succeeded: 'Workbook deleted',
  },
};
