import { canvasContext, helpIndex } from "@test/native-library-fakes";
import { render } from "@testing-library/react-native";
import { Linking } from "react-native";
import type { GpuSurface } from "@/components/services-context";
import { createPhoneServices } from "../phone-services";

const services = createPhoneServices();

test("publishes only an article's public fields", async () => {
  const article = { slug: "measure", title: "Measure", summary: "Distances", keywords: ["ruler"] };
  const entry = { ...article, studyLabel: "Study 3" };

  await services.indexHelpArticles([entry]);

  expect(helpIndex.replaceArticles).toHaveBeenCalledWith([article]);
});

test("reports a device without a mail app", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("Unable to open URL"));

  expect(await services.openMailDraft("mailto:feedback@example.com")).toBe(false);
});

describe("GpuCanvas", () => {
  test("sizes the drawing buffer in pixels", async () => {
    const onSurfaceChange = jest.fn<void, [GpuSurface | null]>();
    await render(<services.GpuCanvas onSurfaceChange={onSurfaceChange} />);
    const [surface] = onSurfaceChange.mock.calls[0];

    surface?.configure({} as GPUDevice, 1170, 900);

    expect(canvasContext.canvas).toEqual({ width: 1170, height: 900 });
  });

  test("withdraws its surface on unmount", async () => {
    const onSurfaceChange = jest.fn();
    const view = await render(<services.GpuCanvas onSurfaceChange={onSurfaceChange} />);

    await view.unmount();

    expect(onSurfaceChange.mock.calls).toEqual([[expect.anything()], [null]]);
  });
});
