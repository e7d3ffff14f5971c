import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import type { RootStackParamList } from "@/core/routes";
import { SPACING } from "@/theme/tokens";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useDelivery } from "../hooks/use-delivery";
import { useExportForm } from "../hooks/use-export-form";
import { usePreview } from "../hooks/use-preview";
import { useStlSheet } from "../hooks/use-stl-sheet";
import { DeliveryActions } from "./delivery-actions";
import { EnlargedPreview } from "./enlarged-preview";
import { LockableView } from "./lockable-view";
import { OptionFields } from "./option-fields";
import { PreviewPanel } from "./preview-panel";
import { SidePanel } from "./side-panel";
import { TypeControl } from "./type-control";

/** Of the window's height, in portrait. */
const PREVIEW_HEIGHT_FRACTION = 0.41;

interface ExportPageProps {
  readonly params: RootStackParamList["Export"];
  readonly onClose: () => void;
}

/** Choose, preview, then share or save. In landscape the choices are beside the preview. */
export function ExportPage({ params, onClose }: ExportPageProps): ReactElement {
  const { height: windowHeightPt } = useWindowDimensions();
  const { hasSidePanel } = useStudyLayout();
  const form = useExportForm(params);
  const { request } = form;
  const preview = usePreview(request);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const delivery = useDelivery(request);
  const stlSheet = useStlSheet(request, delivery.job);
  const isLocked = delivery.job.state.status === "running";
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  const header = <StackHeader title="Export" leaveAction="close" onLeave={onClose} />;
  const typeControl = (
    <LockableView isLocked={isLocked}>
      <TypeControl {...form} />
    </LockableView>
  );
  const optionFields = (
    <LockableView isLocked={isLocked}>
      <OptionFields {...form} />
    </LockableView>
  );
  const actions = <DeliveryActions request={request} delivery={delivery} stlSheet={stlSheet} />;
  const previewProps = { request, preview, onEnlarge: () => setIsEnlarged(true) };

  const portraitPage = (
    <Page header={header} footer={actions}>
      {typeControl}
      <PreviewPanel
        {...previewProps}
        style={{ minHeight: windowHeightPt * PREVIEW_HEIGHT_FRACTION }}
      />
      {optionFields}
    </Page>
  );
  const landscapePage = (
    <Page header={header} isScrollable={false}>
      <View style={styles.columns}>
        <PreviewPanel {...previewProps} style={styles.fill} />
        <SidePanel footer={actions}>
          {typeControl}
          {optionFields}
        </SidePanel>
      </View>
    </Page>
  );
  // Rotation remounts a page's content, so the sheets are outside both pages.
  return (
    <>
      {hasSidePanel ? landscapePage : portraitPage}
      {stlSheet.element}
      {isEnlarged && <EnlargedPreview preview={preview} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
});
