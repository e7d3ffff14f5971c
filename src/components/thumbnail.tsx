import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII } from "@/theme/tokens";
import { Icon } from "./icon";

const SIZE_PT = 72;

/** A decorative picture of a scan, or an icon where there is none. */
export function Thumbnail({ uri }: { readonly uri: string | null }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      {uri === null ? (
        <Icon icon={Layers} size={28} color="textSecondary" />
      ) : (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE_PT,
    height: SIZE_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    overflow: "hidden",
  },
  image: { width: SIZE_PT, height: SIZE_PT },
});
