import { readFileSync } from "node:fs";
import packageJson from "../../package.json";
import { buildCatalog, CATALOG_PATH } from "../licenses/build-catalog";

const catalog = JSON.parse(readFileSync(CATALOG_PATH, "utf8"));

test("the license list is current; run `npm run generate:licenses` to update it", () => {
  expect(catalog).toEqual(buildCatalog());
});

test("every production dependency has a full license text", () => {
  const namesWithText = catalog.sections
    .flatMap(({ data }) => data)
    .filter(({ textIndex }) => catalog.texts[textIndex].length > 500)
    .map(({ name }) => name);

  expect(namesWithText).toEqual(expect.arrayContaining(Object.keys(packageJson.dependencies)));
});
