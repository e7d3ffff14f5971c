import type { Keyword, SequenceKeyword } from "../dictionary";

export type ValueKeyword = Exclude<Keyword, SequenceKeyword>;

/**
 * Parsed attributes. A value has one character per byte and no padding; a US value is in decimal.
 * An empty attribute is absent.
 */
export type DataSet = { [Key in ValueKeyword]?: string } & { [Key in SequenceKeyword]?: DataSet[] };

const DECIMAL_PATTERN = /^ *[-+]?(\d+([.,]\d*)?|\.\d+)(e[-+]?\d+)? *$/i;

/** Parses one DS, IS or US value. Some exporters write their locale's decimal comma. */
export function parseNumber(text: string | undefined): number | null {
  if (text === undefined || !DECIMAL_PATTERN.test(text)) return null;
  const value = Number(text.replace(",", "."));
  // Adding zero turns -0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/** Returns null unless `text` holds exactly `valueCount` valid numbers. */
export function parseNumbers(text: string | undefined, valueCount: number): number[] | null {
  const values = text?.split("\\").map(parseNumber) ?? [];
  return values.length === valueCount && values.every((value) => value !== null) ? values : null;
}

/** Converts a DA or DT value to "YYYY-MM-DD". Returns null unless it is a calendar date. */
export function parseDate(text: string | undefined): string | null {
  const match = /^([12]\d{3})[-.]?(\d{2})[-.]?(\d{2})/.exec(text ?? "");
  if (!match) return null;
  const [, year, month, day] = match;
  const isoDate = `${year}-${month}-${day}`;
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return date.toISOString().startsWith(isoDate) ? isoDate : null;
}
