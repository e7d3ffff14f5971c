import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { Icon } from "./icon";

const PHONE_SIZE_PT = 72;
const TABLET_SIZE_PT = 104;

/** A decorative picture of a scan, or an icon where there is none. */
export function Thumbnail({ uri }: { readonly uri: string | null }): ReactElement {
  const colors = useColors();
  const sizePt = useWindowLayout().isTablet ? TABLET_SIZE_PT : PHONE_SIZE_PT;
  const sizeStyle = { width: sizePt, height: sizePt };
  return (
    <View aria-hidden style={[styles.frame, sizeStyle, { backgroundColor: colors.surfaceMuted }]}>
      {uri === null ? (
        <Icon icon={Layers} size={28} color="textSecondary" />
      ) : (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={sizeStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    overflow: "hidden",
  },
});
