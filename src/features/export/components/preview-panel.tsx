import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { EmptyState } from "@/components/empty-state";
import { ErrorState } from "@/components/error-state";
import { LoadingState } from "@/components/loading-state";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import type { ExportRequest } from "../data/export-context";
import { findPrerequisite } from "../domain/prerequisite";
import type { Preview } from "../hooks/use-preview";
import { PreviewPage } from "./preview-page";

interface PreviewPanelProps {
  readonly request: ExportRequest;
  readonly preview: Preview;
  readonly style: StyleProp<ViewStyle>;
}

function renderContent({ scene, options }: ExportRequest, preview: Preview): ReactElement {
  const prerequisite = findPrerequisite(scene, options);
  if (prerequisite) return <EmptyState icon={ImageOff} {...prerequisite} />;
  if (preview.hasFailed) {
    return (
      <ErrorState
        title="No preview"
        message="The preview couldn’t be drawn. Your work is intact."
        actions={[{ label: "Try again", size: "medium", onPress: preview.retry }]}
      />
    );
  }
  if (!preview.image) return <LoadingState message="Drawing the preview" />;
  return (
    <PreviewPage
      image={preview.image}
      pageName={options.type === "mp4" ? "frame" : "page"}
      isUpdating={preview.isUpdating}
      onChangePage={preview.showPage}
    />
  );
}

export function PreviewPanel({ request, preview, style }: PreviewPanelProps): ReactElement {
  const colors = useColors();
  return (
    <View
      testID="export-preview"
      aria-busy={preview.isUpdating}
      style={[styles.panel, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {renderContent(request, preview)}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADII.card, overflow: "hidden" },
});
