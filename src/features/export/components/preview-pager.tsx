import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import type { PreviewImage } from "../data/render-preview";
import type { Preview } from "../hooks/use-preview";

const POSITION_LABELS = { page: "Page", frame: "Sample frame" } as const;

interface PreviewPagerProps {
  readonly image: PreviewImage;
  readonly preview: Preview;
  readonly style?: StyleProp<ViewStyle>;
}

export function PreviewPager({
  image: { pageIndex, pageCount },
  preview: { pageName, showPage },
  style,
}: PreviewPagerProps): ReactElement | null {
  if (pageCount === 1) return null;
  return (
    <View style={[styles.pager, style]}>
      <IconButton
        icon={ChevronLeft}
        color="accent"
        label={`Previous ${pageName}`}
        isRepeatable
        isDisabled={pageIndex === 0}
        onPress={() => showPage(pageIndex - 1)}
      />
      <AppText
        variant="label"
        color="accent"
        align="center"
        isCompact
        aria-live="polite"
        style={styles.position}
      >
        {`${POSITION_LABELS[pageName]} ${pageIndex + 1} of ${pageCount}`}
      </AppText>
      <IconButton
        icon={ChevronRight}
        color="accent"
        label={`Next ${pageName}`}
        isRepeatable
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => showPage(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexShrink: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  position: { flexShrink: 1 },
});
