import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppIdentity } from "@/components/app-identity";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { Page } from "@/components/page";
import { useSettingsStore } from "@/components/settings-context";
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from "@/core/disclaimer";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";

export function DisclaimerScreen(): ReactElement {
  const settingsStore = useSettingsStore();
  const { isShort, isTablet, hasTwoColumns, hasLargeText } = useWindowLayout();
  const isSideBySide = isShort && hasTwoColumns;
  return (
    <Page
      footer={
        <Button
          label="I understand"
          onPress={() => settingsStore.setState({ hasAcknowledgedDisclaimer: true })}
        />
      }
    >
      <View style={[styles.content, isSideBySide && styles.row]}>
        {/* With large text, the disclaimer needs all of a phone's height. */}
        {(isTablet || !hasLargeText) && <AppIdentity />}
        <View style={isSideBySide && styles.fill}>
          <ListGroup>
            <ListRow
              leading={<Icon icon={TriangleAlert} color="warning" />}
              title={DISCLAIMER_TITLE}
              subtitle={DISCLAIMER_TEXT}
            />
            <ListRow
              leading={<Icon icon={ShieldCheck} color="accent" />}
              title="Studies stay on this device"
              subtitle="There is no account and no network connection. Lamina collects no data."
            />
          </ListGroup>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.xxl },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
