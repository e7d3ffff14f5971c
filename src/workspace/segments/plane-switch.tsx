import Repeat2 from "lucide-react-native/icons/repeat-2";
import type { ReactElement } from "react";
import { ToolButton } from "@/components/tool-button";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { PLANE_KINDS } from "@/core/scene/plane-axes";

export interface PlaneSwitchProps {
  readonly kind: OrthogonalPlaneKind;
  readonly onChange: (kind: OrthogonalPlaneKind) => void;
}

/** Steps through `kinds`, and starts at the first when `kind` is not one of them. */
export function PlaneSwitch({
  kind,
  kinds = PLANE_KINDS,
  onChange,
}: PlaneSwitchProps & { readonly kinds?: readonly OrthogonalPlaneKind[] }): ReactElement {
  const nextKind = kinds[(kinds.indexOf(kind) + 1) % kinds.length];
  return (
    <ToolButton icon={Repeat2} label="Plane" isRepeatable onPress={() => onChange(nextKind)} />
  );
}
