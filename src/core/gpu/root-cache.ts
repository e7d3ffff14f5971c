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

/** Returns a getter that calls `createValue` once for each device and render target format. */
export function cachePerFormat<Value extends object>(
  createValue: (root: TgpuRoot, format: GPUTextureFormat) => Value,
): (root: TgpuRoot, format: GPUTextureFormat) => Value {
  const getValues = cachePerRoot(() => new Map<GPUTextureFormat, Value>());
  return (root, format) => {
    const values = getValues(root);
    const value = values.get(format) ?? createValue(root, format);
    values.set(format, value);
    return value;
  };
}
