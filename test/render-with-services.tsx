import { render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, type Metrics } from "react-native-safe-area-context";
import { ServicesContext, type AppServices } from "@/components/services-context";
import type { Services } from "@/core/services";
import { createNodeServices } from "./services/node-services";
import { OffscreenGpuCanvas } from "./services/offscreen-gpu-canvas";

const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` inside the services, safe-area and gesture providers. */
export function renderWithServices(
  element: ReactElement,
  services: Services = createNodeServices(),
): ReturnType<typeof render> {
  const appServices: AppServices = { GpuCanvas: OffscreenGpuCanvas, ...services };

  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <ServicesContext value={appServices}>
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </SafeAreaProvider>
      </ServicesContext>
    );
  }

  return render(element, { wrapper: Providers });
}
