import { DicomError } from "../dicom-error";
import { MAX_TOTAL_FRAME_COUNT } from "../import-limits";
import type { DataSet } from "../parsing/data-set";
import type { Frame } from "./frame";

const DIRECTION_TOLERANCE = 0.0005;
const RELATIVE_SPACING_TOLERANCE = 0.0005;

interface FrameGroup {
  readonly firstFrame: Frame;
  readonly framesByIdentity: Map<string | Frame, Frame>;
}

export function isDerivedImage({ ImageType = "" }: DataSet): boolean {
  return /DERIVED|SECONDARY/.test(ImageType);
}

/** Frames with different keys never belong to one volume, even within a series. */
function getGroupKey({ instance: { dataSet, format }, pixelRefusal }: Frame): string {
  // A truncated slice stays with its series, so that the series does not open without it.
  const refusal = pixelRefusal?.reason === "truncated-file" ? null : pixelRefusal;
  return [
    dataSet.PatientID,
    dataSet.PatientName,
    dataSet.StudyInstanceUID,
    dataSet.SeriesInstanceUID,
    dataSet.PhotometricInterpretation,
    isDerivedImage(dataSet),
    dataSet.ImageType?.includes("LOCALIZER") ?? false,
    format.columnCount,
    format.rowCount,
    format.bitsAllocated,
    format.bitsStored,
    format.signed,
    refusal?.reason,
    refusal?.formatName,
  ].join("\0");
}

function hasSamePlaneGeometry({ geometry: a }: Frame, { geometry: b }: Frame): boolean {
  if (!a || !b) return a === b;
  return (
    a.orientation.every(
      (value, index) => Math.abs(value - b.orientation[index]) <= DIRECTION_TOLERANCE,
    ) &&
    a.spacingMm.every(
      (value, index) => Math.abs(value / b.spacingMm[index] - 1) <= RELATIVE_SPACING_TOLERANCE,
    )
  );
}

/** Includes the position, because some anonymizers give every slice the same SOPInstanceUID. */
function getFrameIdentity(frame: Frame): string | Frame {
  const uid = frame.instance.dataSet.SOPInstanceUID;
  return uid ? `${uid} ${frame.frameIndex} ${frame.geometry?.positionMm.join()}` : frame;
}

/** Sorts frames into candidate volumes, and drops second copies of an instance. */
export class FrameGroups {
  private readonly groupsByKey = new Map<string, FrameGroup[]>();
  private frameCount = 0;

  addFrame(frame: Frame): void {
    if (++this.frameCount > MAX_TOTAL_FRAME_COUNT) {
      throw new DicomError("exceeds-limits", `frameCount exceeds ${MAX_TOTAL_FRAME_COUNT}`);
    }
    const { framesByIdentity } = this.findOrCreateGroup(frame);
    const identity = getFrameIdentity(frame);
    const firstCopy = framesByIdentity.get(identity);
    if (!firstCopy || firstCopy.pixelRefusal) framesByIdentity.set(identity, frame);
  }

  listGroups(): Frame[][] {
    return [...this.groupsByKey.values()]
      .flat()
      .map((group) => [...group.framesByIdentity.values()]);
  }

  private findOrCreateGroup(frame: Frame): FrameGroup {
    const key = getGroupKey(frame);
    const groups = this.groupsByKey.get(key) ?? [];
    const existingGroup = groups.find((group) => hasSamePlaneGeometry(group.firstFrame, frame));
    if (existingGroup) return existingGroup;
    const group: FrameGroup = { firstFrame: frame, framesByIdentity: new Map() };
    this.groupsByKey.set(key, groups.concat(group));
    return group;
  }
}
