import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { IconButton } from "@/components/icon-button";
import { useShowToast } from "@/components/toast";
import { ANNOTATION_KIND_NAMES } from "@/core/measurement/annotation-text";
import type { Annotation } from "@/core/study/records/annotation";
import { removeRecord } from "@/core/study/review-document";
import { useSession } from "@/workspace/session/session-context";
import { saveAnnotation } from "./measure-store";

export function DeleteAnnotationButton({
  annotation,
}: {
  readonly annotation: Annotation;
}): ReactElement {
  const session = useSession();
  const showToast = useShowToast();
  const kindName = ANNOTATION_KIND_NAMES[annotation.kind];
  const deleteAnnotation = (): void => {
    session.editDocument((document) => removeRecord(document, "annotations", annotation.id));
    showToast({
      message: `${kindName} deleted`,
      action: { label: "Restore", onPress: () => saveAnnotation(session, annotation) },
    });
  };
  return (
    <IconButton
      icon={Trash}
      iconSize={20}
      color="danger"
      label={`Delete ${kindName.toLowerCase()}`}
      onPress={deleteAnnotation}
    />
  );
}
