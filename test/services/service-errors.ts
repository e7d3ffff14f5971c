import { ServiceError, type ServiceErrorCode } from "@/core/services";

const CODE_BY_ERRNO: Readonly<Record<string, ServiceErrorCode>> = {
  ENOENT: "not-found",
  ENOTDIR: "not-found",
  EACCES: "access-denied",
  EPERM: "access-denied",
  ENOSPC: "disk-full",
};

/** Rethrows a Node system error as a `ServiceError`, without the path in its message. */
export function throwServiceError({ code = "unknown", syscall }: NodeJS.ErrnoException): never {
  throw new ServiceError(CODE_BY_ERRNO[code] ?? "failed", `${syscall} failed with ${code}`);
}
