import { ServiceError, type Inflater } from "@/core/services";

/** Deflate expands at most 1032 times, so one slice yields at most 33 MB. */
const INPUT_SLICE_BYTE_LENGTH = 32 * 1024;

export interface InflateStream {
  /** Returns everything that `input` inflates to. */
  push(input: Uint8Array): Promise<Uint8Array[]>;
  close(): void;
}

/** Removes and returns at most `maxByteLength` bytes from the head of a non-empty queue. */
function dequeueBytes(queue: Uint8Array[], maxByteLength: number): Uint8Array {
  const head = queue[0];
  if (head.length > maxByteLength) queue[0] = head.subarray(maxByteLength);
  else queue.shift();
  return head.subarray(0, maxByteLength);
}

/** Adds `Inflater`'s output limit to a library stream that has none. */
export function createBoundedInflater(stream: InflateStream): Inflater {
  const inputQueue: Uint8Array[] = [];
  const outputQueue: Uint8Array[] = [];

  async function refillOutputQueue(): Promise<void> {
    try {
      outputQueue.push(...(await stream.push(dequeueBytes(inputQueue, INPUT_SLICE_BYTE_LENGTH))));
    } catch (error) {
      throw new ServiceError("invalid-data", `The deflate stream is invalid: ${error}`);
    }
  }

  return {
    async inflate(input, maxByteLength) {
      if (input.length > 0) inputQueue.push(new Uint8Array(input));
      const output = new Uint8Array(maxByteLength);
      let byteLength = 0;
      while (byteLength < maxByteLength) {
        while (outputQueue.length === 0 && inputQueue.length > 0) await refillOutputQueue();
        if (outputQueue.length === 0) return output.buffer.slice(0, byteLength);
        const bytes = dequeueBytes(outputQueue, maxByteLength - byteLength);
        output.set(bytes, byteLength);
        byteLength += bytes.length;
      }
      return output.buffer;
    },
    close: () => stream.close(),
  };
}
