import { createContext, useContext, type ComponentRef } from "react";
import type { View } from "react-native";

export type AnchorView = ComponentRef<typeof View>;

interface TipAnchorRequest {
  /** The accessibility label of the control that the current tip points at. */
  readonly label: string;
  readonly setAnchor: (anchor: AnchorView | null) => void;
}

export const TipAnchorContext = createContext<TipAnchorRequest | null>(null);

/** Returns a ref for the control labeled `label` while a tip points at it. */
export function useTipAnchor(label: string | undefined): TipAnchorRequest["setAnchor"] | undefined {
  const request = useContext(TipAnchorContext);
  return request?.label === label ? request?.setAnchor : undefined;
}
