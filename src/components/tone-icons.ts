import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { Tone } from "@/theme/tokens";
import type { IconComponent } from "./icon";

export const TONE_ICONS: Readonly<Record<Tone, IconComponent>> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};
