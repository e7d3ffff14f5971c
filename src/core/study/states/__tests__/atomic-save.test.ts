import { randomUUID } from "node:crypto";
import { ServiceError } from "@/core/services";
import { writePhantomStudy } from "@test/builders/phantom-volume";
import { createAcceptedSegment, createDistanceRecord, createReview } from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { COLLECTION_SCHEMAS } from "../collection-schemas";
import { loadState, saveState } from "../state-repository";

const openedWriters = [];

// A simulated crash leaves its writers open.
afterEach(() => Promise.all(openedWriters.splice(0).map((writer) => writer.discard())));

/** Wraps every method of `files` and of its writers; the operation at `faultIndex` fails. */
function createFailingFiles(files, faultIndex, isCrash) {
  let operationCount = 0;
  const wrapMethods = (target) =>
    new Proxy(target, {
      get(_, name) {
        if (typeof target[name] !== "function") return target[name];
        return async (...callArguments) => {
          const index = operationCount++;
          if (index === faultIndex || (isCrash && index > faultIndex))
            throw new ServiceError("disk-full", `Operation ${index} failed`);
          const result = await target[name](...callArguments);
          if (name !== "openWriter") return result;
          openedWriters.push(result);
          return wrapMethods(result);
        };
      },
    });
  return { files: wrapMethods(files), hasFailed: () => operationCount > faultIndex };
}

const listRecordIds = ({ document }) =>
  Object.keys(COLLECTION_SCHEMAS).flatMap((name) => document[name].map(({ id }) => id));

test.each([
  ["a single failure", false],
  ["a crash", true],
])(
  "%s at any file operation leaves the new state if the save resolved, else the old one",
  async (_, isCrash) => {
    const services = createNodeServices();
    const study = await writePhantomStudy(services.files, () => 0, { dims: [16, 16, 16] });
    const keptAnnotation = createDistanceRecord(5);
    const oldReview = createReview({ annotations: [keptAnnotation, createDistanceRecord(10)] });
    const newReview = createReview({
      annotations: [keptAnnotation, createDistanceRecord(20)],
      segments: [createAcceptedSegment(study)],
    });

    for (let faultIndex = 0, hasFailed = true; hasFailed; faultIndex++) {
      const identity = { id: randomUUID(), name: "State" };
      await saveState(services, study, identity, oldReview);
      const failing = createFailingFiles(services.files, faultIndex, isCrash);

      const [{ status }] = await Promise.allSettled([
        saveState({ ...services, files: failing.files }, study, identity, newReview),
      ]);

      const expectedReview = status === "fulfilled" ? newReview : oldReview;
      expect(listRecordIds(await loadState(services, study, identity.id))).toEqual(
        listRecordIds(expectedReview),
      );
      hasFailed = failing.hasFailed();
    }
  },
);
