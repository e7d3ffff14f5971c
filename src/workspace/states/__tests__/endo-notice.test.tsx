import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { createRenderer } from "@/core/rendering/renderer";
import { saveState } from "@/core/study/states/state-repository";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createCompleteReview } from "@test/builders/review";
import { renderWithSession } from "@test/render-with-session";
import { createNodeServices } from "@test/services/node-services";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { StatesHost } from "../states-host";

const getRoot = setUpGpuRoot();

test("says that the Endo layers of an old state were left out", async () => {
  const services = createNodeServices();
  const oldServices = { ...services, device: { ...services.device, appVersion: "0.9.0" } };
  const volume = await createPhantomVolume(getRoot(), ([x]) => x);
  const identity = { id: randomUUID(), name: "Old state" };
  await saveState(oldServices, volume.study, identity, createCompleteReview(volume.study));

  await renderWithSession(<StatesHost stateId={identity.id} />, createRenderer(volume), services);

  expect(await screen.findByText("Endo layers left out")).toBeOnTheScreen();
});
