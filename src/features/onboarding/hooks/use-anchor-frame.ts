import { useEffect, useState } from "react";
import type { LayoutRectangle } from "react-native";
import { shallow } from "zustand/shallow";
import type { AnchorView } from "@/components/tip-anchor";

/** No event reports that scrolling or a sibling's layout moved the anchor, so it is polled. */
const MEASURE_INTERVAL_MS = 250;

/** Returns the frame of `anchor` relative to `layer`. */
export function useAnchorFrame(
  anchor: AnchorView,
  layer: AnchorView | null,
): LayoutRectangle | null {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    const measureAnchor = (): void =>
      layer?.measureInWindow((layerX, layerY) =>
        anchor.measureInWindow((x, y, width, height) => {
          const measuredFrame = { x: x - layerX, y: y - layerY, width, height };
          setFrame((previous) => (shallow(previous, measuredFrame) ? previous : measuredFrame));
        }),
      );
    measureAnchor();
    const timer = setInterval(measureAnchor, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [anchor, layer]);

  return frame;
}
