export const entryEditor = {};
