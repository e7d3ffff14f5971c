/** Globals that Hermes and React Native provide but React Native's types do not declare. */

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare class TextDecoder {
  /** Throws on Hermes when `label` is a Japanese, Korean or Chinese encoding. */
  constructor(label?: string, options?: { fatal?: boolean; ignoreBOM?: boolean });
  decode(bytes: ArrayBuffer | ArrayBufferView): string;
}

declare const performance: { now(): number };

declare function queueMicrotask(callback: () => void): void;
