import { DicomError } from "../dicom-error";
import {
  DICTIONARY,
  isSequenceKeyword,
  ITEM_DELIMITER_TAG,
  ITEM_TAG,
  KEYWORDS,
  SEQUENCE_DELIMITER_TAG,
  UNDEFINED_LENGTH,
} from "../dictionary";
import { MAX_RETAINED_ITEM_COUNT, MAX_SEQUENCE_DEPTH } from "../import-limits";
import { IMPLICIT_LITTLE_ENDIAN, type ElementEncoding } from "../transfer-syntax";
import type { DataSet, ValueKeyword } from "./data-set";
import type { ElementHeader } from "./element-header";
import { convertBytesToString } from "./text-decoding";

/** Longer values are skipped: no attribute that the importer uses can be this long. */
export const MAX_VALUE_BYTE_LENGTH = 512;

const KEYWORDS_BY_TAG = new Map(
  KEYWORDS.map((keyword) => [DICTIONARY[keyword].tag as number, keyword]),
);

/** An open item (or the root) has `dataSet`, an open sequence has `items`; a skipped one, neither. */
interface Container {
  readonly dataSet?: DataSet;
  readonly items?: DataSet[];
  readonly encoding: ElementEncoding;
  /** Infinity when a delimiter ends the container. */
  readonly endOffset: number;
}

function decodeValue(keyword: ValueKeyword, bytes: Uint8Array, isLittleEndian: boolean): string {
  if (DICTIONARY[keyword].vr === "US") {
    return String(isLittleEndian ? bytes[0] + bytes[1] * 256 : bytes[0] * 256 + bytes[1]);
  }
  const text = convertBytesToString(bytes);
  const nullIndex = text.indexOf("\0");
  return (nullIndex < 0 ? text : text.slice(0, nullIndex)).trim();
}

/** Assembles a stream of elements into a `DataSet` of the attributes in the dictionary. */
export class DataSetBuilder {
  readonly dataSet: DataSet = {};
  private readonly parents: Container[] = [];
  private container: Container;
  private itemCount = 0;

  constructor(encoding: ElementEncoding) {
    this.container = { dataSet: this.dataSet, encoding, endOffset: Infinity };
  }

  get isAtRoot(): boolean {
    return this.parents.length === 0;
  }

  /** Closes the containers that end by `byteOffset`, and returns the encoding in effect there. */
  advanceTo(byteOffset: number): ElementEncoding {
    while (byteOffset >= this.container.endOffset) this.closeContainer();
    return this.container.encoding;
  }

  /**
   * Adds the element whose value starts at `valueOffset` in the file and `valueIndex` in `bytes`.
   * Returns the file offset of the next element.
   */
  addElement(
    header: ElementHeader,
    valueOffset: number,
    bytes: Uint8Array,
    valueIndex: number,
  ): number {
    const { tag, valueByteLength } = header;
    const { dataSet, items, encoding, endOffset } = this.container;
    if (tag === ITEM_DELIMITER_TAG || tag === SEQUENCE_DELIMITER_TAG) {
      if (endOffset === Infinity) this.closeContainer();
      return valueOffset;
    }
    if (tag === ITEM_TAG && items) {
      return this.openContainer(header, valueOffset, { dataSet: this.appendItem(items) });
    }
    const keyword = KEYWORDS_BY_TAG.get(tag);
    if (dataSet && keyword) {
      if (isSequenceKeyword(keyword)) {
        dataSet[keyword] = [];
        return this.openContainer(header, valueOffset, { items: dataSet[keyword] });
      }
      if (valueByteLength > 0 && valueByteLength <= MAX_VALUE_BYTE_LENGTH) {
        const valueBytes = bytes.subarray(valueIndex, valueIndex + valueByteLength);
        dataSet[keyword] = decodeValue(keyword, valueBytes, encoding.isLittleEndian) || undefined;
      }
    }
    if (valueByteLength === UNDEFINED_LENGTH) return this.openContainer(header, valueOffset, {});
    return valueOffset + valueByteLength;
  }

  private appendItem(items: DataSet[]): DataSet {
    if (++this.itemCount > MAX_RETAINED_ITEM_COUNT) {
      throw new DicomError("exceeds-limits", `Item count exceeds ${MAX_RETAINED_ITEM_COUNT}`);
    }
    const item: DataSet = {};
    items.push(item);
    return item;
  }

  private openContainer(
    { vr, valueByteLength }: ElementHeader,
    valueOffset: number,
    { dataSet, items }: Pick<Container, "dataSet" | "items">,
  ): number {
    // Each level of nesting is a sequence and an item.
    if (this.parents.length >= MAX_SEQUENCE_DEPTH * 2) {
      throw new DicomError("exceeds-limits", `Sequence depth exceeds ${MAX_SEQUENCE_DEPTH}`);
    }
    const encoding = vr === "UN" ? IMPLICIT_LITTLE_ENDIAN : this.container.encoding;
    const endOffset =
      valueByteLength === UNDEFINED_LENGTH ? Infinity : valueOffset + valueByteLength;
    this.parents.push(this.container);
    this.container = { dataSet, items, encoding, endOffset };
    return valueOffset;
  }

  private closeContainer(): void {
    this.container = this.parents.pop() ?? this.container;
  }
}
