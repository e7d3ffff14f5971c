import { writeFileSync } from "node:fs";
import { expect, test, type Page } from "@playwright/test";
import { unzipSync } from "fflate";
import { runAdmesh, type AdmeshReport } from "@test/admesh";
import { catchDownload } from "./downloads";
import { pressButton } from "./study-controls";

const COUNTING_TIMEOUT_MS = 120_000;

export async function openStlSheet(page: Page): Promise<void> {
  await pressButton(page, "Export STL");
  await page.getByText("File size").waitFor({ timeout: COUNTING_TIMEOUT_MS });
}

/**
 * Saves a ZIP from the open STL sheet, and returns admesh's report by file name. No file may need
 * a repair, and together they must have the triangle count that the sheet showed.
 */
export async function saveStlArchive(page: Page): Promise<Record<string, AdmeshReport>> {
  const countText = await page.getByText("Triangles", { exact: true }).locator("+ *").innerText();
  const { bytes } = await catchDownload(page, () => pressButton(page, "Save"));
  const reports: Record<string, AdmeshReport> = {};
  for (const [fileName, stlBytes] of Object.entries(unzipSync(bytes))) {
    const stlPath = test.info().outputPath(fileName);
    writeFileSync(stlPath, stlBytes);
    reports[fileName] = runAdmesh(stlPath);
    expect(reports[fileName].repairs, `repairs of ${fileName}`).toEqual([]);
  }
  const facetCount = Object.values(reports).reduce((sum, report) => sum + report.facetCount, 0);
  expect(facetCount.toLocaleString("en-US")).toBe(countText);
  return reports;
}
