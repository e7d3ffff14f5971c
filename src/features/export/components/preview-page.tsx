import type { ReactElement } from "react";
import { ActivityIndicator, Image, StyleSheet } from "react-native";
import { Touchable } from "@/components/touchable";
import { useColors } from "@/theme/color-scheme";
import { OPACITY, SPACING } from "@/theme/tokens";
import type { PreviewImage } from "../data/render-preview";
import type { Preview } from "../hooks/use-preview";
import { PreviewPager } from "./preview-pager";

interface PreviewPageProps {
  readonly image: PreviewImage;
  readonly preview: Preview;
  readonly onEnlarge: () => void;
}

export function PreviewPage({ image, preview, onEnlarge }: PreviewPageProps): ReactElement {
  const colors = useColors();
  const { isUpdating } = preview;
  return (
    <>
      <Touchable aria-label="Enlarge the preview" onPress={onEnlarge} style={styles.page}>
        <Image
          source={{ uri: image.uri }}
          resizeMode="contain"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={[styles.image, isUpdating && styles.stale]}
        />
        {isUpdating && <ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      </Touchable>
      <PreviewPager image={image} preview={preview} style={styles.pager} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", justifyContent: "center" },
  image: { position: "absolute", width: "100%", height: "100%" },
  stale: { opacity: OPACITY.pressed },
  pager: { marginBottom: -SPACING.md },
});
