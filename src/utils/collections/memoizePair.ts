/** Caches one result for each pair of arguments, for as long as the first argument lives. */
export function memoizeByPair<First extends object, Second, Value>(
  compute: (first: First, second: Second) => Value,
): (first: First, second: Second) => Value {
  const caches = new WeakMap<First, Map<Second, Value>>();
  return (first, second) => {
    let cache = caches.get(first);
    if (!cache) {
      cache = new Map();
      caches.set(first, cache);
    }
    const cachedValue = cache.get(second);
    if (cachedValue !== undefined || cache.has(second)) return cachedValue as Value;
    const value = compute(first, second);
    cache.set(second, value);
    return value;
  };
}
