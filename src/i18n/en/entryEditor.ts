export const entryEditor = {
  deleted: 'Entry deleted',
};
