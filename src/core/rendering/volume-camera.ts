import { convertToRadians } from "@/core/geometry/scalar";
import { createOrthogonalPlane, type SlicePlane } from "@/core/geometry/slice-plane";
import { rotateVector, type Vec3 } from "@/core/geometry/vector";

const AZIMUTH_DEG = 28;
const ELEVATION_DEG = 6;

/** A three-quarter view from the patient's right front, from slightly above. */
export function createDefaultCamera(centerMm: Vec3): SlicePlane {
  const front = createOrthogonalPlane("coronal", centerMm);
  const rightAxis = rotateVector(front.rightAxis, front.downAxis, convertToRadians(AZIMUTH_DEG));
  const downAxis = rotateVector(front.downAxis, rightAxis, convertToRadians(-ELEVATION_DEG));
  return { originMm: centerMm, rightAxis, downAxis };
}
