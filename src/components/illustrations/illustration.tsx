import { memo, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { G } from "react-native-svg";
import { RADII } from "@/theme/tokens";
import { ExportScene, ImportScene, PrivacyScene, StatesScene } from "./file-scenes";
import { PALETTE } from "./illustration-colors";
import { GrayValuesScene, RefusalScene, SliceStackScene } from "./problem-scenes";
import {
  ArchScene,
  EnhanceScene,
  GesturesScene,
  MeasureScene,
  NerveScene,
  SlicesScene,
} from "./reading-scenes";
import { EndoScene, SegmentsScene, SurfaceScene } from "./review-scenes";

/** Every scene is drawn in a box of this size. */
const SCENE_WIDTH = 320;
const SCENE_HEIGHT = 180;

const SCENES = {
  import: ImportScene,
  slices: SlicesScene,
  gestures: GesturesScene,
  measure: MeasureScene,
  states: StatesScene,
  arch: ArchScene,
  nerve: NerveScene,
  segments: SegmentsScene,
  endo: EndoScene,
  surface: SurfaceScene,
  enhance: EnhanceScene,
  export: ExportScene,
  privacy: PrivacyScene,
  refusal: RefusalScene,
  sliceStack: SliceStackScene,
  grayValues: GrayValuesScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  readonly name: IllustrationName;
  readonly style?: StyleProp<ViewStyle>;
}

/** A decorative 16:9 picture that fills the available width. */
export const Illustration = memo(function Illustration({
  name,
  style,
}: IllustrationProps): ReactElement {
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: PALETTE.border,
    backgroundColor: PALETTE.background,
  },
});
