export const metricEditor = {};
