import type { ReactElement } from "react";
import { Image, ScrollView, StyleSheet } from "react-native";
import { Sheet } from "@/components/sheet";
import type { PreviewImage } from "../data/render-preview";

/** Wide enough to read a report's small print. A phone scrolls it sideways. */
const IMAGE_WIDTH_PT = 640;

interface PreviewSheetProps {
  readonly image: PreviewImage;
  readonly onClose: () => void;
}

export function PreviewSheet({
  image: { uri, aspectRatio },
  onClose,
}: PreviewSheetProps): ReactElement {
  return (
    <Sheet title="Preview" onClose={onClose}>
      <ScrollView horizontal tabIndex={0}>
        <Image
          source={{ uri }}
          alt="The enlarged preview"
          accessibilityIgnoresInvertColors
          style={[styles.image, { height: IMAGE_WIDTH_PT / aspectRatio }]}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { width: IMAGE_WIDTH_PT },
});
