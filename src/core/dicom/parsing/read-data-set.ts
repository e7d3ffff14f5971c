import { createDataView } from "@/core/files/byte-arrays";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { DicomError } from "../dicom-error";
import { MAX_HEADER_BYTE_LENGTH } from "../import-limits";
import type { ElementEncoding } from "../transfer-syntax";
import type { DataSet } from "./data-set";
import { DataSetBuilder, MAX_VALUE_BYTE_LENGTH } from "./data-set-builder";
import {
  MAX_ELEMENT_HEADER_BYTE_LENGTH,
  parseElementHeader,
  type ElementHeader,
} from "./element-header";
import type { ReadWindow } from "./read-window";

interface DataSetRequest {
  readonly startOffset: number;
  readonly encoding: ElementEncoding;
  /** Selects the top-level element before which reading stops. */
  readonly isStopTag: (tag: number) => boolean;
  readonly signal?: AbortSignal;
}

interface DataSetResult {
  readonly dataSet: DataSet;
  /** The element at `endOffset`, or null when the input ended first. */
  readonly stopElement: ElementHeader | null;
  readonly endOffset: number;
}

/** With this many bytes buffered, any element that the builder retains is complete. */
const LOOKAHEAD_BYTE_LENGTH = MAX_ELEMENT_HEADER_BYTE_LENGTH + MAX_VALUE_BYTE_LENGTH;

/** Parses elements a window at a time. Values that it does not retain are skipped without a read. */
export async function readDataSet(
  input: ReadWindow,
  { startOffset, encoding, isStopTag, signal }: DataSetRequest,
): Promise<DataSetResult> {
  const builder = new DataSetBuilder(encoding);
  const yieldIfDue = createTimeSlicer(signal);
  let offset = startOffset;
  while (offset < MAX_HEADER_BYTE_LENGTH) {
    const windowOffset = offset;
    const bytes = await input.peek(windowOffset, LOOKAHEAD_BYTE_LENGTH);
    const view = createDataView(bytes);
    const lastSafeOffset = windowOffset + bytes.length - LOOKAHEAD_BYTE_LENGTH;
    do {
      const header = parseElementHeader(view, offset - windowOffset, builder.advanceTo(offset));
      // Tag 0 is the zero fill that an interrupted copy leaves.
      if (!header || header.tag === 0) {
        return { dataSet: builder.dataSet, stopElement: null, endOffset: offset };
      }
      if (isStopTag(header.tag) && builder.isAtRoot) {
        return { dataSet: builder.dataSet, stopElement: header, endOffset: offset };
      }
      const valueOffset = offset + header.headerByteLength;
      offset = builder.addElement(header, valueOffset, bytes, valueOffset - windowOffset);
    } while (offset <= lastSafeOffset);
    await yieldIfDue();
  }
  throw new DicomError("malformed-file", `Header exceeds ${MAX_HEADER_BYTE_LENGTH} bytes`);
}
