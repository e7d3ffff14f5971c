import CircleDashed from "lucide-react-native/icons/circle-dashed";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pentagon from "lucide-react-native/icons/pentagon";
import Ruler from "lucide-react-native/icons/ruler";
import TriangleRight from "lucide-react-native/icons/triangle-right";
import type { IconComponent } from "@/components/icon";
import type { AnnotationKind } from "@/core/study/records/annotation";

export const ANNOTATION_ICONS: Record<AnnotationKind, IconComponent> = {
  distance: Ruler,
  angle: TriangleRight,
  ellipse: CircleDashed,
  polygon: Pentagon,
  note: MessageSquare,
};
