/** Runs the importer on each PATH argument and prints one JSON line for it. See docs/dicom.md. */
import { dirname, resolve } from "node:path";
import { inspectDicom } from "@test/inspect-dicom";
import { createNodeServices } from "@test/services/node-services";

async function printReports(paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    const services = createNodeServices();
    // npm runs scripts in the package root, and names the caller's directory in INIT_CWD.
    const series = await inspectDicom(services, resolve(process.env.INIT_CWD ?? "", path));
    await services.files.remove(dirname(services.files.dataDirectory));
    console.log(JSON.stringify({ path, series }));
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Usage: npm run inspect:dicom -- PATH...");
  process.exit(2);
}
void printReports(paths);
