import { ServiceError, type ServiceErrorCode } from "@/core/services";

/** Our modules' form. React Native puts a prefix before a synchronous exception's message. */
const MODULE_MESSAGE_PATTERN =
  /^(?:Exception in HostFunction: )?(not-found|access-denied|disk-full|invalid-data|out-of-memory|failed): (.*)/s;

/** What libraries report: errno names, Cocoa error codes and react-native-fs's Android messages. */
const LIBRARY_ERROR_PATTERNS: readonly (readonly [RegExp, ServiceErrorCode])[] = [
  [/ENOSPC|NSCocoaErrorDomain:640\b/, "disk-full"],
  [/EACCES|EPERM|NSCocoaErrorDomain:(257|513)\b/, "access-denied"],
  [/ENOENT|does not exist|NSCocoaErrorDomain:(4|260)\b/, "not-found"],
];

function getTextProperty(error: unknown, name: "code" | "message"): string {
  return String(Reflect.get(Object(error), name) ?? "");
}

function toServiceError(operationName: string, error: unknown): ServiceError {
  const message = getTextProperty(error, "message");
  const moduleMatch = MODULE_MESSAGE_PATTERN.exec(message);
  if (moduleMatch) {
    const [, code, detail] = moduleMatch;
    return new ServiceError(code as ServiceErrorCode, `${operationName} failed: ${detail}`);
  }

  // A library's message is dropped, because it can contain a file name.
  const nativeCode = getTextProperty(error, "code");
  const entry = LIBRARY_ERROR_PATTERNS.find(([pattern]) =>
    pattern.test(`${nativeCode} ${message}`),
  );
  return new ServiceError(
    entry?.[1] ?? "failed",
    `${operationName} failed with code "${nativeCode}"`,
  );
}

/** Runs `operation` and converts whatever it throws or rejects with to a `ServiceError`. */
export async function callNative<Result>(
  operationName: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toServiceError(operationName, error);
  }
}
