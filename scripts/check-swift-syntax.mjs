// Parses every Swift file. This finds syntax errors only: types need Xcode.
import { readdirSync, readFileSync } from "node:fs";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

const SOURCE_DIRECTORY = "ios/Lamina";

/** The parser marks unexpected text with an ERROR node and a missing token with an empty one. */
function findErrorNodes(node) {
  if (node.kind() === "ERROR" || node.text() === "") return [node];
  return node.children().flatMap(findErrorNodes);
}

registerDynamicLanguage({ swift });

const paths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith(".swift"))
  .map((path) => `${SOURCE_DIRECTORY}/${path}`);

for (const path of paths) {
  for (const node of findErrorNodes(parse("swift", readFileSync(path, "utf8")).root())) {
    console.error(`${path}:${node.range().start.line + 1}: syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${paths.length} Swift files`);
