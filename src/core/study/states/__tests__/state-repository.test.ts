import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { downsampleGrid } from "@/core/dicom/pixels/downsample";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import { listMaskVoxels } from "@test/builders/mask";
import { writePhantomStudy } from "@test/builders/phantom-volume";
import {
  createAcceptedSegment,
  createCompleteReview,
  createDistanceRecord,
  createReview,
} from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { StateMismatchError } from "../decode-state";
import {
  getStateDirectory,
  listStates,
  loadState,
  removeState,
  renameState,
  saveState,
} from "../state-repository";

const identity = { id: randomUUID(), name: "Implant site" };
let services, study, directory;

beforeEach(async () => {
  services = createNodeServices();
  study = await writePhantomStudy(services.files, () => 0, {
    dims: [16, 16, 16],
    originMm: [0, 0, 0],
  });
  directory = getStateDirectory(services.files, study.id, identity.id);
});

function editManifest(fields) {
  const path = `${directory}/state.json`;
  writeFileSync(path, JSON.stringify({ ...JSON.parse(readFileSync(path, "utf8")), ...fields }));
}

describe("restoring", () => {
  test.each(["annotations", "arches", "nerveTraces", "teeth", "canalTraces", "reportComments"])(
    "returns the saved %s",
    async (fieldName) => {
      const review = createCompleteReview(study);
      await saveState(services, study, identity, review);

      const { document } = await loadState(services, study, identity.id);

      expect(document[fieldName]).toEqual(review.document[fieldName]);
    },
  );

  test("returns the saved view", async () => {
    await saveState(services, study, identity, createReview());

    const { view } = await loadState(services, study, identity.id);

    expect(view).toEqual(createReview().view);
  });

  test("returns the saved mask voxels", async () => {
    const segment = createAcceptedSegment(study);
    await saveState(services, study, identity, createReview({ segments: [segment] }));

    const { document } = await loadState(services, study, identity.id);

    expect(listMaskVoxels(document.segments[0].mask)).toEqual(listMaskVoxels(segment.mask));
  });

  test("resamples a mask to a reduced-resolution copy of the study", async () => {
    await saveState(
      services,
      study,
      identity,
      createReview({ segments: [createAcceptedSegment(study)] }),
    );
    const reducedStudy = {
      ...study,
      dims: [8, 8, 8],
      spacingMm: [2, 2, 2],
      originMm: [0.5, 0.5, 0.5],
    };

    const { mask } = (await loadState(services, reducedStudy, identity.id)).document.segments[0];

    expect([mask.grid.dims, computeMaskVolumeMm3(mask)]).toEqual([[8, 8, 8], 512]);
  });

  test("keeps an unedited mask exact through a save at reduced resolution", async () => {
    const segment = createAcceptedSegment(study);
    const reducedStudy = { ...study, ...downsampleGrid(study, 3) };
    await saveState(services, study, identity, createReview({ segments: [segment] }));
    const reducedReview = await loadState(services, reducedStudy, identity.id);

    await saveState(services, reducedStudy, identity, reducedReview);

    const { mask } = (await loadState(services, study, identity.id)).document.segments[0];
    expect(listMaskVoxels(mask)).toEqual(listMaskVoxels(segment.mask));
  });

  test("refuses a manifest that lists a record twice", async () => {
    const { files } = await saveState(services, study, identity, createCompleteReview(study));
    editManifest({ files: { ...files, arches: [...files.arches, ...files.arches] } });

    await expect(loadState(services, study, identity.id)).rejects.toMatchObject({
      reason: "damaged",
    });
  });

  test("refuses a name of a million characters", async () => {
    await saveState(services, study, identity, createReview());
    editManifest({ name: "x".repeat(1_000_000) });

    await expect(loadState(services, study, identity.id)).rejects.toMatchObject({
      reason: "damaged",
    });
  });

  test.each(["studyInstanceUid", "seriesInstanceUid", "checksum"])(
    "refuses a study with another %s",
    async (fieldName) => {
      await saveState(services, study, identity, createReview());

      const loading = loadState(services, { ...study, [fieldName]: "1.2.3" }, identity.id);

      await expect(loading).rejects.toThrow(StateMismatchError);
    },
  );

  test("refuses a record whose coordinates changed on disk", async () => {
    const manifest = await saveState(
      services,
      study,
      identity,
      createReview({ annotations: [createDistanceRecord(12.5)] }),
    );
    const path = `${directory}/${manifest.files.annotations[0]}`;
    writeFileSync(path, readFileSync(path, "utf8").replace("12.5", "13.5"));

    await expect(loadState(services, study, identity.id)).rejects.toMatchObject({
      reason: "damaged",
    });
  });
});

describe("a state older than the Endo schema", () => {
  let review;

  beforeEach(async () => {
    review = createCompleteReview(study);
    await saveState(services, study, identity, review);
    editManifest({ appVersion: "0.9.0" });
  });

  test("loses only its Endo layers", async () => {
    const { document } = await loadState(services, study, identity.id);

    expect(document).toEqual({
      ...review.document,
      segments: [expect.objectContaining({ label: "lowerJaw" })],
      teeth: [],
      canalTraces: [],
    });
  });

  test("reports the loss", async () => {
    expect(await loadState(services, study, identity.id)).toMatchObject({
      hasDroppedEndoLayers: true,
    });
  });
});

describe("managing", () => {
  beforeEach(() =>
    saveState(services, study, identity, createReview({ annotations: [createDistanceRecord(10)] })),
  );

  test("an update removes the records that the state no longer uses", async () => {
    await saveState(services, study, identity, createReview());

    expect(readdirSync(directory)).toEqual(["state.json"]);
  });

  test("a record that could not be read back does not replace the state", async () => {
    await expect(
      saveState(
        services,
        study,
        identity,
        createReview({ annotations: [createDistanceRecord(NaN)] }),
      ),
    ).rejects.toThrow();

    const { document } = await loadState(services, study, identity.id);

    expect(document.annotations[0].pointsMm[1]).toEqual([10, 0, 0]);
  });

  test("renames a state", async () => {
    await renameState(services.files, study.id, { id: identity.id, name: "../a:b" });

    expect((await listStates(services.files, study.id)).states).toMatchObject([{ name: "../a:b" }]);
  });

  test("removes a state", async () => {
    await removeState(services.files, study.id, identity.id);

    expect(await listStates(services.files, study.id)).toEqual({
      states: [],
      unreadableStates: [],
    });
  });

  test.each([
    ["newer-version", { schemaVersion: 2 }],
    ["damaged", { view: null }],
  ])("lists a %s state as unreadable beside the others", async (reason, fields) => {
    editManifest(fields);
    await saveState(services, study, { id: randomUUID(), name: "Second" }, createReview());

    expect(await listStates(services.files, study.id)).toMatchObject({
      states: [{ name: "Second" }],
      unreadableStates: [{ id: identity.id, reason }],
    });
  });
});
