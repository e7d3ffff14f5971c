import { randomUUID } from "node:crypto";
import { createPhantomStudy } from "@test/builders/phantom-volume";
import { createDistanceRecord, createReview } from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { listStoredFiles } from "@test/stored-files";
import { loadState, saveState } from "../state-repository";

const identity = { id: randomUUID(), name: "State" };
const study = createPhantomStudy({});
const annotations = Array.from({ length: 20 }, (_, index) => createDistanceRecord(index + 1));

test("the later of two overlapping saves is the one that is stored", async () => {
  const services = createNodeServices();

  await Promise.all([
    saveState(services, study, identity, createReview({ annotations })),
    saveState(services, study, identity, createReview()),
  ]);

  expect((await loadState(services, study, identity.id)).document.annotations).toEqual([]);
});

test("a restore that overlaps a save reads the whole earlier state", async () => {
  const services = createNodeServices();
  await saveState(services, study, identity, createReview({ annotations }));

  const [{ document }] = await Promise.all([
    loadState(services, study, identity.id),
    saveState(services, study, identity, createReview()),
  ]);

  expect(document.annotations).toEqual(annotations);
});

test("a save that fills the disk frees the space that it took", async () => {
  const services = createNodeServices();
  services.files.injectFault({ operation: "commit", successCount: 10 });

  await Promise.allSettled([saveState(services, study, identity, createReview({ annotations }))]);

  expect(listStoredFiles(services.files)).toEqual([]);
});
