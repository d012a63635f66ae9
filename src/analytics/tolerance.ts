const ABSOLUTE_TOLERANCE = 1e-9;
const RELATIVE_TOLERANCE = 1e-12;

/** Ignores the rounding error of floating-point sums: 0.1 + 0.2 equals 0.3. */
export function isNearlyEqual(first: number, second: number): boolean {
  const tolerance = Math.max(ABSOLUTE_TOLERANCE, Math.abs(second) * RELATIVE_TOLERANCE);
  return Math.abs(first - second) <= tolerance;
}
