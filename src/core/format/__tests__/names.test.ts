import { quoteName } from "../names";

test("quotes a short name whole", () => {
  expect(quoteName("Implant site")).toBe("“Implant site”");
});

test("shortens a long name without splitting a character", () => {
  expect(quoteName("🦷".repeat(40))).toBe(`“${"🦷".repeat(31)}…”`);
});
