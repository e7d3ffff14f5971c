import FolderOpen from "lucide-react-native/icons/folder-open";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/app-text";
import { EmptyState } from "@/components/empty-state";
import { Icon } from "@/components/icon";
import { LaminaMark } from "@/components/lamina-mark";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";

interface EmptyLibraryProps {
  readonly onOpenSource: () => void;
  readonly onOpenSample: () => void;
}

const MAX_MARK_SIZE_PT = 170;
const MIN_MARK_SIZE_PT = 64;
/** The height of everything but the mark, which gives way so that both buttons stay in view. */
const STACKED_CONTENT_HEIGHT_PT = 550;
const SHORT_CONTENT_HEIGHT_PT = 290;

export function EmptyLibrary({ onOpenSource, onOpenSample }: EmptyLibraryProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const contentHeightPt = useWindowLayout().isShort
    ? SHORT_CONTENT_HEIGHT_PT
    : STACKED_CONTENT_HEIGHT_PT;
  const markSizePt = Math.min(height - contentHeightPt * fontScale, MAX_MARK_SIZE_PT);
  return (
    <>
      <EmptyState
        illustration={markSizePt >= MIN_MARK_SIZE_PT && <LaminaMark sizePt={markSizePt} />}
        title="Open a DICOM file or folder"
        message="Choose the scan folder from a disc or drive, or the ZIP from the imaging center."
        actions={[
          { label: "Open", icon: FolderOpen, onPress: onOpenSource },
          { label: "Try the sample study", onPress: onOpenSample },
        ]}
      />
      <View style={styles.privacyNote}>
        <Icon icon={ShieldCheck} size={16} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          Studies stay on this device
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
