import { createEmptyMask } from "@/core/mask/mask";
import { EMPTY_DOCUMENT, upsertRecord, type ReviewDocument } from "@/core/study/review-document";
import { editSegment } from "@/core/study/segments/segment-review";
import { createEndoTooth, createToothProposal, LOWER_RIGHT_FRAME } from "@test/builders/endo";
import { createAnnotation } from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { createPhantomStudy } from "@test/builders/phantom-volume";
import { acceptToothMasks, addEmptyMasks, discardToothMasks, getMaskStatus } from "../mask-review";
import {
  applyToothProposal,
  createTooth,
  findProposedTooth,
  removeTooth,
  saveTooth,
} from "../tooth-edits";
import { createTrace } from "../trace-edits";

const study = createPhantomStudy({});
const proposal = createToothProposal(study);
const tooth = createTooth([0, 0, 0]);
const proposedDocument = applyToothProposal(EMPTY_DOCUMENT, tooth, proposal, "natural");
const acceptedDocument = acceptToothMasks(proposedDocument, tooth);

function erasePulp(document: ReviewDocument) {
  return upsertRecord(
    document,
    "segments",
    editSegment(document.segments[1], createEmptyMask(study)),
  );
}

test("counts a tooth as edited when only its pulp is", () => {
  expect(getMaskStatus(erasePulp(acceptedDocument), tooth)).toBe("edited");
});

test.each([
  ["proposal", proposedDocument],
  ["accepted masks", acceptedDocument],
])("returns to the %s when edits are discarded", (_name, document) => {
  expect(discardToothMasks(erasePulp(document), tooth)).toEqual(document);
});

test.each([
  ["an unedited proposal", proposedDocument],
  ["hand-painted masks", addEmptyMasks(proposedDocument, tooth, study, "natural")],
])("removes the masks but keeps the tooth on discarding %s", (_name, document) => {
  expect(discardToothMasks(document, tooth)).toEqual({ ...document, segments: [] });
});

test.each([
  ["edited", erasePulp(proposedDocument)],
  ["accepted", acceptedDocument],
])("never replaces %s masks with a proposal", (_status, document) => {
  expect(applyToothProposal(document, document.teeth[0], proposal, "natural")).toBe(document);
});

test("keeps the side that the user set", () => {
  const { teeth } = applyToothProposal(
    EMPTY_DOCUMENT,
    { ...tooth, side: "left" },
    proposal,
    "natural",
  );

  expect(teeth[0].side).toBe("left");
});

test("reverses the apical axis when the user corrects the jaw", () => {
  const { teeth } = saveTooth(EMPTY_DOCUMENT, createEndoTooth({ jaw: "upper" }));

  expect(teeth[0].frame?.apicalAxis).toEqual(matchVector([0, 0, 1]));
});

test("matches a proposal to a tooth that was listed without the model", () => {
  expect(findProposedTooth(saveTooth(EMPTY_DOCUMENT, tooth), proposal)).toEqual(tooth);
});

test("does not match a proposal to the neighboring tooth", () => {
  const neighbor = createEndoTooth({ frame: { ...LOWER_RIGHT_FRAME, centerMm: [0, 5, 0] } });

  expect(findProposedTooth(saveTooth(EMPTY_DOCUMENT, neighbor), proposal)).toBeUndefined();
});

test("removes a tooth with its own records and no others", () => {
  const sliceNote = createAnnotation("note", [[0, 0]]);
  const toothNote = createAnnotation("note", [[0, 0]], { plane: "tooth", toothId: tooth.id });
  const document = {
    ...proposedDocument,
    annotations: [sliceNote, toothNote],
    canalTraces: [createTrace(tooth.id, [])],
  };

  expect(removeTooth(document, tooth)).toEqual({ ...EMPTY_DOCUMENT, annotations: [sliceNote] });
});
