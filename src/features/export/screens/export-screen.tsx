import type { ReactElement } from "react";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { OpenSessionProvider } from "@/workspace/session/open-session-provider";
import { ExportPage } from "../components/export-page";

export function ExportScreen({ navigation, route }: RootScreenProps<"Export">): ReactElement {
  return (
    <OpenSessionProvider>
      <ExportPage params={route.params} onClose={() => navigation.goBack()} />
    </OpenSessionProvider>
  );
}
