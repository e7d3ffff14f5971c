import { computeGridExtentMm, convertPatientToVoxel, convertVoxelToPatient } from "../voxel-grid";

// Columns run posterior and rows inferior, so slices run toward the patient's right.
const sagittalGrid = {
  dims: [10, 20, 30],
  spacingMm: [0.25, 0.5, 2],
  originMm: [100, 200, 300],
  orientation: [0, 1, 0, 0, 0, -1],
};

test("applies each axis's own spacing and direction to a voxel index", () => {
  expect(convertVoxelToPatient(sagittalGrid, [4, 6, 5])).toEqual([90, 201, 297]);
});

test("finds the voxel index of a patient position", () => {
  expect(convertPatientToVoxel(sagittalGrid, [90, 201, 297])).toEqual([4, 6, 5]);
});

test("measures the extent between the outer voxel faces", () => {
  expect(computeGridExtentMm(sagittalGrid, [1, 0, 0])).toBe(60);
});
