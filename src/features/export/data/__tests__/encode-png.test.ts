import { PNG } from "pngjs";
import { createNodeServices } from "@test/services/node-services";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { encodePng } from "../encoding/encode-png";

const getRoot = setUpGpuRoot();

test("pngjs decodes the pixels of an image whose rows are not whole words", async () => {
  const pixels = Uint8Array.from({ length: 7 * 5 * 4 }, (_, index) =>
    index % 4 === 3 ? 255 : index * 89,
  );
  const image = { widthPx: 7, heightPx: 5, pixels };

  const bytes = await encodePng(getRoot(), createNodeServices().codecs, image);

  expect([...PNG.sync.read(Buffer.from(bytes)).data]).toEqual([...pixels]);
});
