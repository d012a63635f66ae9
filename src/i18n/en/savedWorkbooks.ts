export const savedWorkbooks = {};
