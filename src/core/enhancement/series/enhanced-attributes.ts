import type { SourceImageReference } from "@/core/dicom/importing/study-source";
import type { Attributes } from "@/core/dicom/writing/encode-data-set";
import { createDicomUid } from "@/core/dicom/writing/encode-dicom-file";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Enhancement } from "@/core/rendering/view-spec";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { getPresetWindow } from "@/core/volume/window-presets";

const CT_IMAGE_STORAGE_UID = "1.2.840.10008.5.1.4.1.1.2";
/** High enough to follow a scanner's own series in a list. */
const SERIES_NUMBER = 9001;

/** Returns a name and strength for each enhancement that is on, such as "Super Resolution 80%". */
export function describeEnhancement(enhancement: Enhancement): string[] {
  const strengthsByName = {
    "Super Resolution": enhancement.superResolutionStrength,
    "Metal Artifact Reduction": enhancement.metalReductionStrength,
  };
  return Object.entries(strengthsByName)
    .filter(([, strength]) => strength > 0)
    .map(([name, strength]) => `${name} ${Math.round(strength * 100)}%`);
}

/** Returns the CT Image attributes that every slice of an enhanced copy on `grid` shares. */
export function createEnhancedImageAttributes(
  { study, levels }: GpuVolume,
  grid: VoxelGrid,
  enhancement: Enhancement,
): Attributes {
  const { rescaleSlope, rescaleIntercept } = study;
  const rescaledPerIntensity = study.hasInvertedPolarity ? -rescaleSlope : rescaleSlope;
  const window = getPresetWindow(levels, "auto");
  const steps = describeEnhancement(enhancement);
  if (study.downsampleFactor > 1) steps.unshift(`Downsampling by ${study.downsampleFactor}`);
  return {
    SOPClassUID: CT_IMAGE_STORAGE_UID,
    ImageType: ["DERIVED", "SECONDARY", "AXIAL"],
    SeriesNumber: SERIES_NUMBER,
    SeriesDescription: "Lamina enhanced copy",
    DerivationDescription: `${steps.join(", ")} applied to series ${study.seriesInstanceUid}. Not validated for diagnosis.`,
    FrameOfReferenceUID: study.frameOfReferenceUid ?? createDicomUid(),
    PositionReferenceIndicator: "",
    PatientPosition: "",
    KVP: "",
    AcquisitionNumber: "",
    ImageOrientationPatient: grid.orientation,
    PixelSpacing: [grid.spacingMm[1], grid.spacingMm[0]],
    SliceThickness: grid.spacingMm[2],
    Columns: grid.dims[0],
    Rows: grid.dims[1],
    SamplesPerPixel: 1,
    PhotometricInterpretation: rescaledPerIntensity < 0 ? "MONOCHROME1" : "MONOCHROME2",
    BitsAllocated: 16,
    BitsStored: 16,
    HighBit: 15,
    PixelRepresentation: Number(study.signed),
    RescaleSlope: rescaleSlope,
    RescaleIntercept: rescaleIntercept,
    // "Unspecified": CBCT gray values are not Hounsfield units.
    RescaleType: "US",
    WindowCenter: Math.round(window.center) * rescaledPerIntensity + rescaleIntercept,
    WindowWidth: Math.ceil(window.width * Math.abs(rescaleSlope)),
  };
}

export function encodeSourceReference(reference: SourceImageReference): Attributes {
  return {
    ReferencedSOPClassUID: reference.sopClassUid,
    ReferencedSOPInstanceUID: reference.sopInstanceUid,
    ReferencedFrameNumber: reference.frameNumber ?? undefined,
  };
}
