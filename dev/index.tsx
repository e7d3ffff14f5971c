/** The preview's entry point: the same `App` as on the phone, with browser stand-ins as services. */
import "./webgpu-proxy/client/install-constants";
import { createRoot } from "react-dom/client";
import { App } from "@/app";
import { createPreviewServices } from "./services/preview-services";
import { installTextScale } from "./text-scale";

async function startPreview(): Promise<void> {
  installTextScale();
  const fontLoads = [...document.fonts].map((font) => font.load());
  const [services] = await Promise.all([createPreviewServices(), ...fontLoads]);
  createRoot(document.getElementById("root") as HTMLElement).render(<App services={services} />);
}

void startPreview();
