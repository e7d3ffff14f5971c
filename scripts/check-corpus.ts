/**
 * Imports the public DICOM corpus and the real scans, and compares each result with its
 * expected.json. Takes the directory that holds `dicom-corpus/` and `scans/`. See docs/dicom.md.
 */
import assert from "node:assert/strict";
import { readFileSync, rmSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { inspectDicom, type SeriesReport } from "@test/inspect-dicom";
import { createNodeServices } from "@test/services/node-services";
import { findCanaryLeaks } from "@test/stored-files";

interface CorpusCase {
  readonly name: string;
  readonly import: SeriesReport;
  readonly series?: readonly {
    readonly seriesInstanceUid: string;
    readonly import: SeriesReport & { readonly mixedOrientation?: boolean };
  }[];
}

type ScanCase = Extract<SeriesReport, { outcome: "accept" }> & { readonly name: string };

const GEOMETRY_TOLERANCE = 0.001;
const dataDirectory = resolve(process.argv[2] ?? "../shared");

function readExpected<Case>(directoryName: string): Case[] {
  return JSON.parse(readFileSync(join(dataDirectory, directoryName, "expected.json"), "utf8"));
}

function assertReport(actual: SeriesReport | undefined, expected: SeriesReport): void {
  if (expected.outcome === "reject") {
    assert.equal(actual?.outcome === "reject" ? actual.reason : actual?.outcome, expected.reason);
    return;
  }
  assert(actual?.outcome === "accept", `Expected accept; got ${JSON.stringify(actual)}`);
  assert.equal(actual.volumeSha256, expected.volumeSha256);
  for (const key of ["dims", "spacingMm", "originMm", "orientation"] as const) {
    const errors = expected[key].map((value, index) => Math.abs(value - actual[key][index]));
    assert(
      Math.max(...errors) <= GEOMETRY_TOLERANCE,
      `${key} is ${actual[key]}; expected ${expected[key]}`,
    );
  }
}

async function checkCase(corpusCase: CorpusCase): Promise<void> {
  const services = createNodeServices();
  try {
    const reports = await inspectDicom(services, join(dataDirectory, corpusCase.name));
    assertReport(reports[0], corpusCase.import);
    for (const { seriesInstanceUid, import: expected } of corpusCase.series ?? []) {
      const matches = reports.filter((report) => report.seriesInstanceUid === seriesInstanceUid);
      if (expected.mixedOrientation) assert(matches.length > 1, "Expected a split by orientation");
      else assertReport(matches[0], expected);
    }
    assert.deepEqual(findCanaryLeaks(services.files), []);
  } finally {
    rmSync(dirname(services.files.dataDirectory), { recursive: true });
  }
}

async function checkCorpus(): Promise<void> {
  const cases: CorpusCase[] = [
    ...readExpected<CorpusCase>("dicom-corpus").map((entry) => ({
      ...entry,
      name: `dicom-corpus/${entry.name}`,
    })),
    ...readExpected<ScanCase>("scans").map((scan) => ({
      name: `scans/${scan.name}.zip`,
      import: { ...scan, outcome: "accept" as const },
    })),
  ];
  let passCount = 0;
  for (const corpusCase of cases) {
    await checkCase(corpusCase).then(
      () => passCount++,
      (error) => console.error(`FAIL ${corpusCase.name}: ${error}`),
    );
  }
  console.log(`${passCount} of ${cases.length} cases match expected.json`);
  process.exit(passCount === cases.length ? 0 : 1);
}

void checkCorpus();
