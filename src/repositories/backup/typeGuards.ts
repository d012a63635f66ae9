export type Guard<T> = (value: unknown) => value is T;

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function matchesPattern(pattern: RegExp): Guard<string> {
  return (value): value is string => typeof value === 'string' && pattern.test(value);
}

export function isOneOf<const T>(allowedValues: readonly T[]): Guard<T> {
  return (value): value is T => allowedValues.some(allowedValue => allowedValue === value);
}

export function isEither<A, B>(isFirst: Guard<A>, isSecond: Guard<B>): Guard<A | B> {
  return (value): value is A | B => isFirst(value) || isSecond(value);
}

export function isOptional<T>(isPresentValue: Guard<T>): Guard<T | undefined> {
  return (value): value is T | undefined => value === undefined || isPresentValue(value);
}

export function isArrayOf<T>(isElement: Guard<T>): Guard<T[]> {
  return (value): value is T[] => Array.isArray(value) && value.every(isElement);
}

/** Requires a guard for each field of T, so a field added to the API fails the type check. */
export function hasShape<T>(fieldGuards: { [K in keyof Required<T>]: Guard<T[K]> }): Guard<T> {
  const fieldNames = Object.keys(fieldGuards) as (keyof T)[];
  return (value): value is T =>
    typeof value === 'object' &&
    value !== null &&
    fieldNames.every(name => fieldGuards[name]((value as T)[name]));
}
