import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { EmptyState } from "@/components/empty-state";
import { ErrorState } from "@/components/error-state";
import { LoadingState } from "@/components/loading-state";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { GpuStatusNotice } from "@/workspace/frame/gpu-status-notice";
import type { ExportRequest } from "../data/export-context";
import { findPrerequisite } from "../domain/prerequisite";
import type { Preview } from "../hooks/use-preview";
import { PreviewPage } from "./preview-page";

interface PreviewPanelProps {
  readonly request: ExportRequest;
  readonly preview: Preview;
  readonly onEnlarge: () => void;
  readonly style: StyleProp<ViewStyle>;
}

/** A message can be taller than the panel in landscape. */
function renderMessage(message: ReactElement): ReactElement {
  return (
    <ScrollView tabIndex={0} nestedScrollEnabled contentContainerStyle={styles.message}>
      {message}
    </ScrollView>
  );
}

function renderContent({ request, preview, onEnlarge }: PreviewPanelProps): ReactElement {
  const prerequisite = findPrerequisite(request.scene, request.options);
  if (prerequisite) return renderMessage(<EmptyState icon={ImageOff} {...prerequisite} />);
  if (preview.hasFailed) {
    return renderMessage(
      <ErrorState
        title="No preview"
        message="The preview couldn’t be drawn. Your work is intact."
        actions={[{ label: "Try again", size: "medium", onPress: preview.retry }]}
      />,
    );
  }
  if (!preview.image) return <LoadingState message="Drawing the preview" />;
  return <PreviewPage image={preview.image} preview={preview} onEnlarge={onEnlarge} />;
}

export function PreviewPanel(props: PreviewPanelProps): ReactElement {
  const { preview, style } = props;
  const colors = useColors();
  return (
    <View
      testID="export-preview"
      aria-busy={preview.isUpdating}
      style={[styles.panel, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {renderContent(props)}
      <GpuStatusNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
  panel: { padding: SPACING.md, borderRadius: RADII.card, overflow: "hidden" },
});
