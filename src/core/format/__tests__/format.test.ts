import { formatSavedAt } from "../dates";
import { formatByteCount } from "../quantities";

test.each([
  [1200, "2 KB"],
  [2_450_001, "2.5 MB"],
  [125e6, "125 MB"],
  [2.58e9, "2.6 GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  ["2026-03-14T09:32", "Today 09:32"],
  ["2026-03-13T23:59", "Yesterday 23:59"],
  ["2026-02-02T12:00", "2 Feb 2026"],
])("formats a save at %s as %s", (savedAt, expected) => {
  expect(formatSavedAt(savedAt, new Date("2026-03-14T10:00"))).toBe(expected);
});
