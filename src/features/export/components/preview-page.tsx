import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import { useColors } from "@/theme/color-scheme";
import { OPACITY, SIZES, SPACING } from "@/theme/tokens";
import type { PreviewImage } from "../data/render-preview";
import { PreviewSheet } from "./preview-sheet";

const POSITION_LABELS = { page: "Page", frame: "Sample frame" } as const;

interface PreviewPageProps {
  readonly image: PreviewImage;
  readonly pageName: keyof typeof POSITION_LABELS;
  readonly isUpdating: boolean;
  readonly onChangePage: (pageIndex: number) => void;
}

export function PreviewPage({
  image,
  pageName,
  isUpdating,
  onChangePage,
}: PreviewPageProps): ReactElement {
  const colors = useColors();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { uri, pageIndex, pageCount } = image;
  return (
    <>
      <Touchable
        aria-label="Enlarge the preview"
        onPress={() => setIsEnlarged(true)}
        style={styles.page}
      >
        <Image
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={[styles.image, isUpdating && styles.stale]}
        />
        {isUpdating && <ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      </Touchable>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            color="accent"
            label={`Previous ${pageName}`}
            isRepeatable
            isDisabled={pageIndex === 0}
            onPress={() => onChangePage(pageIndex - 1)}
          />
          <AppText
            variant="label"
            color="accent"
            isCompact
            aria-live="polite"
          >{`${POSITION_LABELS[pageName]} ${pageIndex + 1} of ${pageCount}`}</AppText>
          <IconButton
            icon={ChevronRight}
            color="accent"
            label={`Next ${pageName}`}
            isRepeatable
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => onChangePage(pageIndex + 1)}
          />
        </View>
      )}
      {isEnlarged && <PreviewSheet image={image} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", justifyContent: "center" },
  image: { position: "absolute", width: "100%", height: "100%" },
  stale: { opacity: OPACITY.pressed },
  pager: {
    height: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
