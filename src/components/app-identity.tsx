import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { LaminaMark } from "./lamina-mark";

const MAX_MARK_SIZE_PT = 150;
const MARK_HEIGHT_FRACTION = 0.18;

/** The mark above the app's name. */
export function AppIdentity(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.identity}>
      <LaminaMark sizePt={Math.min(MAX_MARK_SIZE_PT, height * MARK_HEIGHT_FRACTION)} />
      <AppText role="heading" variant="largeTitle">
        Lamina
      </AppText>
      <AppText color="textSecondary" align="center">
        Dental CBCT review, entirely on this device
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.xs },
});
