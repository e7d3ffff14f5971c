import { z } from "zod";
import { readJson, writeJson } from "@/core/files/file-io";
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

export function addSchemaVersion(record: object): object {
  return { schemaVersion: SCHEMA_VERSION, ...record };
}

/** Throws `RecordError` when `value` is from a newer format version or does not match `schema`. */
export function parseRecord<Value>(schema: z.ZodType<Value>, value: unknown): Value {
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
  try {
    return parseRecord(schema, await readJson(files, path));
  } catch (error) {
    throw error instanceof SyntaxError ? new RecordError("damaged", `${path} is not JSON`) : error;
  }
}

export function writeRecord(files: FileService, path: string, record: object): Promise<void> {
  return writeJson(files, path, addSchemaVersion(record));
}
