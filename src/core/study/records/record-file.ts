import { z } from "zod";
import { readBytes, writeBytes } from "@/core/files/file-io";
import type { FileService } from "@/core/services";

/** The storage format's version, written to every record. See docs/storage-format.md. */
const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int().positive() });

export class RecordError extends Error {
  readonly reason: "damaged" | "newer-version";

  constructor(reason: RecordError["reason"], message: string) {
    super(message);
    this.name = "RecordError";
    this.reason = reason;
  }
}

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new RecordError("damaged", z.prettifyError(result.error));
  return result.data;
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new RecordError("damaged", `The record's ${bytes.length} bytes are not JSON`);
  }
}

export function encodeRecord(record: object): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record }));
}

/** Throws `RecordError` when `bytes` is from a newer format version or does not match `schema`. */
export function decodeRecord<Value>(schema: z.ZodType<Value>, bytes: Uint8Array): Value {
  const value = parseJson(bytes);
  const { schemaVersion } = validateValue(versionSchema, value);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new RecordError(
      "newer-version",
      `schemaVersion is ${schemaVersion}; expected at most ${SCHEMA_VERSION}`,
    );
  }
  return validateValue(schema, value);
}

export async function readRecord<Value>(
  files: FileService,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  return decodeRecord(schema, await readBytes(files, path));
}

export function writeRecord(files: FileService, path: string, record: object): Promise<void> {
  return writeBytes(files, path, encodeRecord(record));
}
