import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalLayer } from "@/components/modal-layer";
import { StackHeader } from "@/components/page-header";
import { useColors } from "@/theme/color-scheme";
import { RADII } from "@/theme/tokens";
import type { Preview } from "../hooks/use-preview";
import { PreviewPager } from "./preview-pager";
import { ZoomableImage } from "./zoomable-image";

const TITLE = "Preview";

interface EnlargedPreviewProps {
  readonly preview: Preview;
  readonly onClose: () => void;
}

/** Unlike a `Sheet`, it fills the window on every device. */
export function EnlargedPreview({ preview, onClose }: EnlargedPreviewProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { image } = preview;
  if (!image) return null;
  return (
    <ModalLayer title={TITLE} placement="bottom" onClose={onClose} onScrimPress={onClose}>
      <View
        role="dialog"
        aria-label={TITLE}
        style={[styles.panel, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
      >
        <StackHeader title={TITLE} leaveAction="close" onLeave={onClose} />
        <ZoomableImage image={image}>
          <PreviewPager image={image} preview={preview} />
        </ZoomableImage>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignSelf: "stretch",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
