import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { zipSync, type ZipOptions } from "fflate";
import { scanSources, type SourceScan } from "@/core/dicom/scanning/scan-sources";
import type { FileService } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { writeDicomSeries, type SeriesOptions } from "./builders/dicom-series";
import { readStoredSlice } from "./inspect-dicom";
import { createNodeServices, createTemporaryDirectory } from "./services/node-services";
import { createSource } from "./services/node-sources";

export function createSeriesDirectory(options?: SeriesOptions): string {
  return writeDicomSeries(createTemporaryDirectory(), options);
}

export function createTemporaryFile(name: string, content: Uint8Array | string): string {
  const path = join(createTemporaryDirectory(), name);
  writeFileSync(path, content, "latin1");
  return path;
}

/** Zips with fflate, so that our reader is checked against another implementation. */
export function zipDirectory(directory: string, options?: ZipOptions): Buffer {
  const entries = readdirSync(directory).map((name) => [
    `scan/${name}`,
    new Uint8Array(readFileSync(join(directory, name))),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

export function scanPath(path: string): Promise<SourceScan> {
  return scanSources(createNodeServices(), [createSource(path)]);
}

/** Lists the series at `path` in rank order. */
export async function listSliceCounts(path: string): Promise<(number | "reject")[]> {
  const { series } = await scanPath(path);
  return series.map((entry) => (entry.outcome === "accept" ? entry.grid.dims[2] : "reject"));
}

/** Returns every stored value of a small study, columns fastest. */
export async function readStoredValues(files: FileService, study: Study): Promise<number[]> {
  const slices = await Promise.all(
    Array.from({ length: study.dims[2] }, (_, index) => readStoredSlice(files, study, index)),
  );
  return slices.flatMap((slice) => [...slice]);
}
