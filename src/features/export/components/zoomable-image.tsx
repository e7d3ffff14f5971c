import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { IconButton } from "@/components/icon-button";
import type { ViewSize } from "@/core/geometry/viewport";
import { useColors } from "@/theme/color-scheme";
import type { PreviewImage } from "../data/render-preview";
import { FITTED_ZOOM, panZoom, scaleZoom } from "../domain/image-zoom";

const BUTTON_ZOOM_FACTOR = 1.6;
const NO_CHANGE = { changeX: 0, changeY: 0 };

interface ZoomableImageProps {
  readonly image: PreviewImage;
  /** Goes between the two zoom buttons. */
  readonly children: ReactNode;
}

export function ZoomableImage({
  image: { uri, aspectRatio },
  children,
}: ZoomableImageProps): ReactElement {
  const colors = useColors();
  const [view, setView] = useState<ViewSize>({ widthPt: 0, heightPt: 0 });
  const zoom = useSharedValue(FITTED_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, offsetXPt, offsetYPt } = zoom.get();
    return { transform: [{ translateX: offsetXPt }, { translateY: offsetYPt }, { scale }] };
  });

  const scaleImage = (factor: number, focalXPt: number, focalYPt: number): void => {
    "worklet";
    const scaledZoom = scaleZoom(zoom.get(), factor, focalXPt, focalYPt);
    zoom.set(panZoom(scaledZoom, NO_CHANGE, view, aspectRatio));
  };
  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        "worklet";
        scaleImage(scaleChange, focalX - view.widthPt / 2, focalY - view.heightPt / 2);
      },
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: (change) => {
        "worklet";
        zoom.set(panZoom(zoom.get(), change, view, aspectRatio));
      },
    }),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => {
            setView({ widthPt: layout.width, heightPt: layout.height });
            zoom.set(FITTED_ZOOM);
          }}
          style={[styles.view, { backgroundColor: colors.surfaceMuted }]}
        >
          <Animated.Image
            source={{ uri }}
            aria-label="The enlarged preview"
            resizeMode="contain"
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={[styles.image, zoomStyle]}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          color="accent"
          isRepeatable
          onPress={() => scaleImage(1 / BUTTON_ZOOM_FACTOR, 0, 0)}
        />
        {children}
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          color="accent"
          isRepeatable
          onPress={() => scaleImage(BUTTON_ZOOM_FACTOR, 0, 0)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: "hidden" },
  image: { width: "100%", height: "100%" },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
});
