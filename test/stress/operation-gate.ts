export type OperationName = "read" | "append" | "inflate" | "gpuWait" | "inference" | "other";

export interface OperationGate {
  /** Makes the next operation of this name wait for `release` before it starts. */
  hold(operationName: OperationName): void;
  release(): void;
  isHolding(): boolean;
  /** True when no operation is running, and none has started since the last call. */
  checkIdle(): boolean;
  /** Routes the asynchronous methods in `operationByMethod` through the gate, and returns `target`. */
  intercept<Target extends object>(
    target: Target,
    operationByMethod: Partial<Record<keyof Target, OperationName>>,
  ): Target;
}

/** Stops a job midway, inside one of its calls to a service. */
export function createOperationGate(): OperationGate {
  let heldOperationName: OperationName | null = null;
  let resumeOperation: (() => void) | null = null;
  let pendingCount = 0;
  let hasStartedOperation = false;

  async function runOperation(name: unknown, perform: () => unknown): Promise<unknown> {
    if (name === heldOperationName) {
      heldOperationName = null;
      await new Promise<void>((resolve) => (resumeOperation = resolve));
    }
    hasStartedOperation = true;
    pendingCount++;
    try {
      return await perform();
    } finally {
      pendingCount--;
    }
  }

  return {
    hold(operationName) {
      heldOperationName = operationName;
    },
    release() {
      resumeOperation?.();
      resumeOperation = null;
      heldOperationName = null;
    },
    isHolding: () => resumeOperation !== null,
    checkIdle() {
      const isIdle = pendingCount === 0 && !hasStartedOperation;
      hasStartedOperation = false;
      return isIdle;
    },
    intercept(target, operationByMethod) {
      for (const [methodName, operationName] of Object.entries(operationByMethod)) {
        const method = Reflect.get(target, methodName) as (...args: unknown[]) => unknown;
        Reflect.set(target, methodName, (...args: unknown[]) =>
          runOperation(operationName, () => method.apply(target, args)),
        );
      }
      return target;
    },
  };
}
