/** Caches one result for each argument object, for as long as that object lives. */
export function memoizeByObject<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined || cache.has(key)) return cachedValue as Value;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
