import { createSeriesDirectory, scanPath } from "@test/import-fixtures";
import { createNodeServices } from "@test/services/node-services";
import { renderSeriesThumbnail } from "../series-thumbnail";

test.each([
  { orientation: [1, 0, 0, 0, 1, 0], patientRightColumn: 0 },
  { orientation: [-1, 0, 0, 0, 1, 0], patientRightColumn: 1 },
] as const)(
  "shows patient right on the left for $orientation",
  async ({ orientation, patientRightColumn }) => {
    const getValue = (column: number) => (column === patientRightColumn ? 1000 : 0);
    const scan = await scanPath(createSeriesDirectory({ dims: [2, 2, 2], orientation, getValue }));
    const [series] = scan.series.filter((entry) => entry.outcome === "accept");

    const pixels = await renderSeriesThumbnail(createNodeServices(), series);

    expect([...pixels.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
  },
);
