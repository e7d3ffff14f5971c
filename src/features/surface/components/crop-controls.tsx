import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { RulerSlider } from "@/components/ruler-slider";
import { SegmentedControl } from "@/components/segmented-control";
import { formatLengthMm } from "@/core/format/quantities";
import { getCropBox } from "@/core/scene/surface-content";
import { UNCROPPED_RANGES } from "@/core/study/records/surface-view";
import {
  CROP_SIDES,
  findCropFace,
  isCropped,
  moveCropFace,
} from "@/features/surface/domain/crop-faces";
import {
  adjustSurface,
  finishAdjustment,
  updateSurface,
} from "@/features/surface/store/surface-store";
import { SPACING } from "@/theme/tokens";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const SIDE_OPTIONS = CROP_SIDES.map(({ label }, value) => ({ label, value }));
const DRAG_DISTANCE_PER_MM_PT = 8;

/** Trims one side of the crop box at a time, as dragging its edge on the slice does. */
export function CropControls(): ReactElement {
  const session = useSession();
  const { study } = session;
  const cropRanges = useStudyStore(({ view }) => view.surface.cropRanges);
  const [sideIndex, setSideIndex] = useState(0);
  const face = findCropFace(study, CROP_SIDES[sideIndex].direction);
  const voxelCount = study.dims[face.axis];
  const spacingMm = study.spacingMm[face.axis];
  /** Converts a face's index to the number of voxels that it trims, and back. */
  const countFromSide = (index: number): number =>
    face.bound === "start" ? index : voxelCount - index;
  const trimmedCount = countFromSide(getCropBox(study, cropRanges)[face.bound][face.axis]);

  // A slider that unmounts while it coasts never settles.
  useEffect(() => () => finishAdjustment(session), [session, sideIndex]);

  return (
    <>
      <AppText variant="caption" color="textSecondary" isCompact>
        Drag the box on the slice, or trim a side.
      </AppText>
      <View style={styles.sliderRow}>
        <View style={styles.slider}>
          <RulerSlider
            key={sideIndex}
            label="Trim"
            value={trimmedCount}
            valueText={formatLengthMm(trimmedCount * spacingMm, 1)}
            minimum={0}
            maximum={voxelCount - 1}
            step={1}
            ptPerStep={spacingMm * DRAG_DISTANCE_PER_MM_PT}
            onChange={(count) =>
              adjustSurface(session, {
                cropRanges: moveCropFace(study, cropRanges, face, countFromSide(count)),
              })
            }
            onSettle={() => finishAdjustment(session)}
          />
        </View>
        <IconButton
          icon={RotateCcw}
          label="Reset crop"
          isDisabled={!isCropped(cropRanges)}
          onPress={() => updateSurface(session, { cropRanges: UNCROPPED_RANGES })}
        />
      </View>
      <SegmentedControl
        label="Side of the patient"
        options={SIDE_OPTIONS}
        value={sideIndex}
        onChange={setSideIndex}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the threshold controls that these replace, so that the panes keep their size.
  sliderRow: { flexDirection: "row", alignItems: "center", height: 54, marginBottom: SPACING.xs },
  slider: { flex: 1 },
});
