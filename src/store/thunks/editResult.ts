/** notFound: the record or its metric has been deleted. */
export type EditRefusal = 'metricLimit' | 'entryLimit' | 'notFound';

export type EditResult<T> =
  | { record: T; refusal?: undefined }
  | { record?: undefined; refusal: EditRefusal };
