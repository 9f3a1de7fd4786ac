/**
 * Returns a position that sorts between two neighbours, or null when none exists: they are equal,
 * or repeated halving has exhausted the floating-point precision between them.
 */
export function getPositionBetween(
  previousPosition: number | undefined,
  nextPosition: number | undefined,
): number | null {
  if (previousPosition === undefined) {
    return (nextPosition ?? 1) - 1;
  }
  if (nextPosition === undefined) {
    return previousPosition + 1;
  }
  const midpoint = (previousPosition + nextPosition) / 2;
  return previousPosition < midpoint && midpoint < nextPosition ? midpoint : null;
}
