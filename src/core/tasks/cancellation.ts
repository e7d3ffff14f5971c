/** The rejection of every long job whose `AbortSignal` was aborted. */
export class CanceledError extends Error {
  constructor() {
    super("The job's AbortSignal was aborted");
    this.name = "CanceledError";
  }
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CanceledError();
}
