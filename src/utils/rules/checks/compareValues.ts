// An unset value never fires a rule, so each comparison is false unless both values are set.

export function areDifferent<Value>(first: Value | undefined, second: Value | undefined): boolean {
  return first !== undefined && second !== undefined && first !== second;
}

export function areDisjoint<Value>(
  first: readonly Value[] | undefined,
  second: readonly Value[] | undefined,
): boolean {
  if (!first?.length || !second?.length) return false;
  return !first.some((value) => second.includes(value));
}

export function isAbove(value: number | undefined, limit: number | undefined): boolean {
  return value !== undefined && limit !== undefined && value > limit;
}
