import { EXPLICIT_LITTLE_ENDIAN } from "../../transfer-syntax";
import { encodeElements, type Attributes } from "../encode-data-set";
import { createDicomUid } from "../encode-dicom-file";

const encodeBytes = (attributes: Attributes) =>
  Buffer.concat(encodeElements(attributes, EXPLICIT_LITTLE_ENDIAN));
const encodeText = (attributes: Attributes) => encodeBytes(attributes).subarray(8).toString();

test("writes elements in tag order", () => {
  const bytes = encodeBytes({ Rows: 258, Modality: "CT" });

  expect(bytes.toString("hex")).toBe("08006000435302004354" + "28001000555302000201");
});

test("pads a UID with a null byte", () => {
  expect(encodeText({ SOPInstanceUID: "1.2" })).toBe("1.2\0");
});

test("limits a decimal string to 16 characters", () => {
  expect(encodeText({ SliceThickness: 1 / 3 })).toBe("0.33333333333333");
});

test("keeps user text a single value", () => {
  expect(encodeText({ SeriesDescription: "upper\\lower\nleft" })).toBe("upper lower left");
});

test("truncates long text between characters", () => {
  expect(encodeText({ SeriesDescription: "歯".repeat(30) })).toBe(`${"歯".repeat(21)} `);
});

test("keeps a patient's name of more than 64 bytes whole", () => {
  const name = "Константинова^Александра^Владимировна";

  expect(encodeText({ PatientName: name })).toBe(name);
});

test("creates a UID under the UUID root", () => {
  expect(createDicomUid()).toMatch(/^2\.25\.[1-9]\d{0,38}$/);
});
