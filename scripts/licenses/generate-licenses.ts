/** Rewrites the data of the Licenses screen. Run it after a production dependency changes. */
import { writeFileSync } from "node:fs";
import { buildCatalog, CATALOG_PATH } from "./build-catalog";

writeFileSync(CATALOG_PATH, `${JSON.stringify(buildCatalog(), null, 2)}\n`);
