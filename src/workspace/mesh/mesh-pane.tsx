import type { ComponentProps, ReactElement } from "react";
import { OrbitPane } from "@/workspace/panes/orbit-pane";
import { useSession } from "@/workspace/session/session-context";

/** A 3D view of the document's masks. It ignores a stroke until it ends, so the brush stays fast. */
export function MeshPane({
  buildContent,
  ...paneProps
}: ComponentProps<typeof OrbitPane>): ReactElement {
  const { store } = useSession();
  return (
    <OrbitPane
      {...paneProps}
      buildContent={(scene, size) =>
        buildContent({ ...scene, document: store.getState().previewBase ?? scene.document }, size)
      }
    />
  );
}
