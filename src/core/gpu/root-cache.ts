import type { TgpuRoot } from "typegpu";

/** Returns a getter that calls `createValue` once for each key, and does not keep the key alive. */
export function cachePerKey<Key extends object, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

/** Returns a getter that calls `createValue` once for each device. */
export function cachePerRoot<Value extends object>(
  createValue: (root: TgpuRoot) => Value,
): (root: TgpuRoot) => Value {
  return cachePerKey(createValue);
}

/** Returns a getter that calls `createValue` once for each device and list of further arguments. */
export function cachePerVariant<Variant extends (string | boolean)[], Value extends object>(
  createValue: (root: TgpuRoot, ...variant: Variant) => Value,
): (root: TgpuRoot, ...variant: Variant) => Value {
  const getValues = cachePerRoot(() => new Map<string, Value>());
  return (root, ...variant) => {
    const values = getValues(root);
    const key = variant.join();
    const value = values.get(key) ?? createValue(root, ...variant);
    values.set(key, value);
    return value;
  };
}
